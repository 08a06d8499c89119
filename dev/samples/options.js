import { parseArgs } from 'node:util';
import { findContactDetails } from '../../server/src/platform/contactDetails.js';
import { TYPED_MAX_LENGTH } from '../../server/src/profiles/questions.js';

const MAX_COUNT = 100_000;

export const USAGE = `Prints invented members’ bios and question cards, for reading.

Usage: npm run -s samples -- [options]

  --count N       how many members, from 1 to ${MAX_COUNT} (default 10)
  --seed S        the same seed gives the same members (default 1)
  --text T        use T for all three typed answers
  --same-answers  give everyone one set of answers
  --json          one { answers, bio, cards } per line, with ten cards
  --help          show this`;

const OPTIONS = {
  count: { type: 'string', default: '10' },
  seed: { type: 'string', default: '1' },
  text: { type: 'string' },
  'same-answers': { type: 'boolean' },
  json: { type: 'boolean' },
  help: { type: 'boolean' },
};

function checkAsSignUpWould(text) {
  const { length } = [...text.normalize('NFC').trim()];
  if (length > TYPED_MAX_LENGTH) {
    throw new Error(`--text takes up to ${TYPED_MAX_LENGTH} characters, and this has ${length}.`);
  }
  const contact = findContactDetails(text);
  if (contact) {
    throw new Error(`--text holds contact details (${contact.text}), which sign-up would refuse.`);
  }
}

export function readOptions(args) {
  const { values } = parseArgs({ args, options: OPTIONS });
  const { count, 'same-answers': sameAnswers, ...others } = values;
  if (!/^[1-9]\d*$/.test(count) || Number(count) > MAX_COUNT) {
    throw new Error(`--count must be a whole number from 1 to ${MAX_COUNT}, not "${count}".`);
  }
  if (values.text) checkAsSignUpWould(values.text);
  return { ...others, count: Number(count), sameAnswers };
}
