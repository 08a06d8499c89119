import { sharedText } from '../../server/src/platform/text.js';
import { QUESTIONS, TYPED_MAX_LENGTH } from '../../server/src/profiles/questions.js';
import { readOptions } from '../commandLine.js';
import { cardsFromPicks } from '../population/cardsFromPicks.js';
import { sampleMembers } from './sampleMembers.js';

const MARGIN = ' '.repeat(8);

/** Paragraphs wrapped to 80 columns, with a heading in the margin. */
function section(heading, paragraphs) {
  const lines = paragraphs.flatMap((text) => text.match(/\S(?:.{0,71}(?= |$)|\S*)/gu));
  return heading.padEnd(MARGIN.length) + lines.join(`\n${MARGIN}`);
}

function asText({ answers, bio }, [firstCard], number) {
  const chosen = QUESTIONS.filter(({ kind }) => kind === 'choice').map(
    ({ key, options }) => options.find((option) => option.key === answers[key]).label,
  );
  const typed = QUESTIONS.filter(({ kind }) => kind === 'text').map(({ key }) =>
    JSON.stringify(answers[key]),
  );
  const questions = firstCard.map(({ text, tag }, index) => `${index + 1}. ${text} [${tag}]`);
  return [
    `── ${number} `.padEnd(80, '─'),
    section('Chose', [chosen.join(', ')]),
    section('Typed', [typed.join(', ')]),
    '',
    section('Bio', [bio]),
    '',
    section('Card', questions),
    '',
  ].join('\n');
}

const asJson = ({ answers, bio }, cards) =>
  JSON.stringify({ answers, bio, cards: cards.map((card) => card.map(({ text }) => text)) });

const {
  json,
  'same-answers': sameAnswers,
  ...options
} = readOptions({
  count: 10,
  seed: '1',
  text: undefined,
  'same-answers': false,
  json: false,
});

// Text that sign-up would refuse makes no true sample.
const { error } = sharedText('--text', TYPED_MAX_LENGTH, { mayBeEmpty: true }).safeParse(
  options.text ?? '',
);
if (error) {
  console.error(error.issues[0].message);
  process.exit(2);
}

const members = sampleMembers({ ...options, sameAnswers });
const format = json ? asJson : asText;
cardsFromPicks(members, options.seed).forEach(({ cards }, index) => {
  console.log(format(members[index], cards, index + 1));
});
