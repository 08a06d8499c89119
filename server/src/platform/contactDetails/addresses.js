import { createRequire } from 'node:module';
import { LinkifyIt } from 'linkify-it';

const tlds = createRequire(import.meta.url)('tlds');

const linkify = new LinkifyIt({
  fuzzyLink: true,
  urlAuth: true,
  tlds: tlds.filter((ending) => /^[a-z]+$/.test(ending)),
});

const wordSet = (words) => new Set(words.trim().split(/\s+/));

// Hundreds of domain endings are also words, so "long day.so tired" looks like a link.
const ONE_WORD_REPLIES = wordSet(`
  no so ah aw er ha hm mm oh um you how now here next hot wow lol omg wtf cool nice`);
const SENTENCE_STARTERS = wordSet(`
  am as at be by do id im in is it my to us pm ps st one new got google london
  baby band bar baseball basketball beer best bike book boo box buy cafe call camera camp car care
  cat cheap christmas city coffee cooking dad dance date dating day deal dog eat family fast film
  final fish fishing flowers food football free fun game games garden gift golf green guide hair help
  hockey holiday home hotel house jobs kids kitchen life like live living love man meet menu mom
  money movie museum music news open party pet phone photo photos pics pizza place play plus pub
  read rest restaurant review room rugby run safe sale save school show ski smile soccer sport spot
  study sucks surf talk taxi team tennis theatre tickets today tokyo top town training travel
  watch weather wedding win wine work works yoga kyoto osaka yokohama`);
const SURE_ENDINGS = 'com|net|org|jp|co\\.jp|ne\\.jp|co\\.uk|io';
const SURE_ENDING = new RegExp(`^(?:${SURE_ENDINGS}|app|dev|xyz|info|biz)$`, 'i');

const JAPANESE = '[\\p{scx=Han}\\p{scx=Hiragana}\\p{scx=Katakana}]';
const SCRIPT_BOUNDARY = new RegExp(
  `(?<=${JAPANESE})(?=[a-zA-Z\\d])|(?<=[a-zA-Z\\d])(?=${JAPANESE})`,
  'gu',
);
const DECORATION =
  /[\p{Extended_Pictographic}\p{Emoji_Modifier}*~“”‘"]|\.{2,}|:(?!\/\/)|(?<!(?:https?|ftp):)\/\/|\b_+/giu;
const RUN_ON = /(?<=\.(?:com|net|org|jp))(?=\.[A-Z]|\.\w{3}|[-_])|(?=https?:\/\/)/g;

const DISGUISED_AT =
  / ?(?:[([{<【] ?(?:at|@) ?[)\]}>】]|アットマーク|(?<=\w ?)(?:アット|あっと)(?= ?\w)) ?/gi;
const DISGUISED_DOT =
  / ?(?:[([{<【] ?(?:dot|\.) ?[)\]}>】]|(?<=\w ?)(?:ドット|どっと)(?= ?\w)) ?/gi;
const SPELT_ADDRESS = new RegExp(
  `(?<=\\w) at ([\\w-]{1,63})(?=(?: dot \\w{1,63}){0,2} dot (?:${SURE_ENDINGS}|uk)\\b)(?<! the| a)`,
  'gi',
);
const SPELT_DOT = new RegExp(
  `(?<=\\w)(?<!\\b(?:the|a|polka))(?: dot | \\. ?(?!net )|。)(?=(?:${SURE_ENDINGS}|uk|(?:co|ne) dot)\\b)|(?<=\\w)\\. (?=com\\b)`,
  'gi',
);
const SPACED_AT = /(?<=\w) ?@ ?(?=[a-z][\w-]{0,62}\.(?:com|net|org|jp|co|ne)\b)/gi;
/** These providers are so well known that an address needs no ending. */
const BARE_MAILBOX =
  /[\w.+-]{1,64}(?:(?: ?@ ?| at )(?:gmail|hotmail|icloud|protonmail|ezweb)|@(?:yahoo|outlook|docomo|softbank))\b(?:\.[a-z]{2,3}\b){0,2}/i;

// linkify-it finds an address only when it is spelt normally and stands apart from its neighbours.
const undisguise = (text) =>
  text
    .replace(DISGUISED_AT, '@')
    .replace(DISGUISED_DOT, '.')
    .replace(SPELT_ADDRESS, '@$1')
    .replace(SPELT_DOT, '.')
    .replace(SPACED_AT, '@')
    .replace(SCRIPT_BOUNDARY, ' ')
    .replace(DECORATION, ' ')
    .replace(RUN_ON, ' ');

/** Whether a bare "word.word" is two sentences with no space between them. */
function isMissingSpace(candidate, following) {
  if (/^www\.|\//i.test(candidate)) return false;
  const [host] = candidate.split(/[?#]/);
  const ending = host.slice(host.lastIndexOf('.') + 1);
  if (SURE_ENDING.test(ending)) return false;
  const isTimeOrListItem = /(?:^|@)[\d.]+(?:[ap]m)?\.\w+$/i.test(host);
  if (isTimeOrListItem || /^[A-Z][a-z]*$/.test(ending)) return true;
  if (host.includes('@')) return false;

  const word = ending.toLowerCase();
  if (ONE_WORD_REPLIES.has(word)) return true;
  if (word === 'me') return /^(?: (?:too|neither|and|as)\b|[?!])/i.test(following);
  return SENTENCE_STARTERS.has(word) && /^(?: [\p{L}\d]|[,?!'’])/u.test(following);
}

/** The first e-mail address or link in normalised text. */
export function findAddress(text) {
  const plain = undisguise(text);
  const mailbox = plain.match(BARE_MAILBOX);
  if (mailbox) return { kind: 'email', text: mailbox[0] };
  if (!/[.:]\S/.test(plain)) return null;

  for (const { schema, raw, lastIndex } of linkify.match(plain) ?? []) {
    if (isMissingSpace(raw, plain.slice(lastIndex))) continue;
    return { kind: schema === 'mailto:' ? 'email' : 'link', text: raw };
  }
  return null;
}
