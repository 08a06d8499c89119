const NON_ANSWER_PHRASES = `
  idk, idc, dunno, i dunno, dont know, i dont know, i do not know, no idea, i have no idea, no clue,
  not sure, im not sure, unsure, who knows, cant decide, cant choose, cant pick, cant think,
  cant think of one, cant think of any, cant think of anything, cant remember, dont have one,
  dont have, dont have any, too many to choose from, cant pick one, cant choose one,
  hard to say, too many, too many to choose, too many to list, depends, it depends,
  na, n a, not applicable, none, nil, null, undefined, nothing, nothing much, nothing special,
  nothing comes to mind, not much, not, no, nope, nah, yes, ok, okay, pass, skip, blank, tbd, tba,
  tbc, whatever, anything, any, ask me, ask me later, later, secret, its a secret, no comment,
  rather not say, prefer not to say, test, asdf, qwerty, meh, maybe,
  なし, 無し, ナシ, ない, 無い, ありません, 特に, 別に, べつに, わからない, 分からない, わかりません,
  分かりません, わからん, わかんない, 知らない, 思いつかない, 思いつきません, 不明, 未定, 秘密, ひみつ, 内緒`;
const NON_ANSWERS = new Set(NON_ANSWER_PHRASES.trim().split(/,\s+/));
const FILLERS =
  /\b(?:u+m+|h+m+|er+m*|u+h+|lol|(?:ha){2,}|sorry|really|honestly|yet|tbh|(?:a )?favou?rites?|in particular|at the moment|right now|i(?= cant| dont have))\b|^(?:特に|とくに)(?=.)|です$/g;

const PICTURE = /[\p{Extended_Pictographic}\p{Regional_Indicator}]/u;
const SHRUGS = /🤷(?:\p{Emoji_Modifier})?(?:\u200d[♀♂])?|[🤔❓❔]|\(ツ\)/gu;

// Joiners and tag characters stay: they hold emoji, and words in some scripts, together.
const INVISIBLE = /(?![\u200c\u200d\u{e0020}-\u{e007f}])[\p{Cf}\p{Cs}\u115f\u1160\u3164\uffa0]/gu;
const STRAY_JOINERS = /(?<=^|[ -~])[\u200c\u200d]+/g;
const WIDE_OR_NARROW = /[\uff01-\uff5d\uff61-\uff9f]+/g;

const WRAPPED =
  /^(?:["“”„«]([^"“”„«»]*)["“”»]|['‘]((?:[^'‘’]|(?<=\p{L})['’](?=\p{L}))*)['’]|「([^「」]*)」|『([^『』]*)』|\(([^()]*)\)|<([^<>]*)>|\*+([^*]*)\*+|`([^`]*)`)$/u;
const LOOSE_ENDS = /^[\s.,;:!?…。、・•–—-]+|[\s.,;:!?…。、・/\\–—-]+$/gu;
const STOP_BEFORE_CLOSER =
  / ?[.,;:!?…。、]+(?=["”’')」』]+$|\s*\p{Extended_Pictographic}[^\p{L}\p{N}]*$)/u;
const UNPAIRED_QUOTE = /^([^"“”„]*)(?<!\d)["“”]([^"“”„]*)$/;
const CLOSING_SMILEY = /\s*[:;]-?[()]+$|\s[:;]-?[DPp]$/;

// Capitals alone may be a name (ONE OK ROCK); with everyday words they are Caps Lock.
const EVERYDAY_CAPITALS =
  /\b(?:I|A|AN|THE|MY|TO|IN|ON|AT|AND|WHEN|WITH|FOR|IS|IT|ALL|[A-Z]{3,}ING)(?![\w./-])/;

function clean(text) {
  return text
    .replace(/[\s\p{Cc}]/gu, (space) => (space === '\ufeff' ? '' : ' '))
    .replace(INVISIBLE, '')
    .replace(STRAY_JOINERS, '')
    .replace(WIDE_OR_NARROW, (run) => run.normalize('NFKC'))
    .normalize('NFC')
    .replace(/\$?\{+|\[+/g, '(')
    .replace(/\}+|\]+/g, ')')
    .replace(/\(\s*\)/g, '')
    .replace(UNPAIRED_QUOTE, '$1$2')
    .trim()
    .replace(CLOSING_SMILEY, '')
    .replace(/ +/g, ' ')
    .replace(/\.{2,}/g, '…')
    .replace(/([.,;:!?…。、])(?: ?[.,;:!?…。、])+/g, '$1')
    .replace(/ (?=[.,;:!?] )/g, '');
}

function unwrap(text) {
  const trimmed = text.replace(LOOSE_ENDS, '').replace(STOP_BEFORE_CLOSER, '');
  const inside = trimmed.match(WRAPPED)?.slice(1).join('') ?? trimmed;
  return inside === text ? text : unwrap(inside);
}

/** Inner quotes become single ones, so that the answer can sit inside double ones. */
const curlQuotes = (text) =>
  text.replace(/(?<=^|[\s(])["'](?=\S)(?!n['’ ]|\d0s)|[“„]/g, '‘').replace(/["'”]/g, '’');

function lowerVoice(text) {
  if (/\p{Ll}/u.test(text) || !EVERYDAY_CAPITALS.test(text)) return text;
  return text
    .toLowerCase()
    .replace(/(?<=^\P{L}*|[.!?] )\p{L}|\bi\b/gu, (letter) => letter.toUpperCase());
}

function isNonAnswer(text) {
  const meant = text.replace(SHRUGS, '');
  if (!/[\p{L}\p{N}]/u.test(meant)) return !PICTURE.test(meant);
  const words = meant
    .toLowerCase()
    .replaceAll('’', '')
    .replace(FILLERS, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
  return /^(?:([a-zあー])\1*)?$/.test(words) || NON_ANSWERS.has(words);
}

/**
 * A typed answer made fit to quote: no wrapping quotes, closing or doubled punctuation, braces or
 * shouting. Null when it is missing or a non-answer such as "idk".
 */
export function tidyTypedAnswer(text) {
  if (!text) return null;
  const tidy = lowerVoice(curlQuotes(unwrap(clean(text))));
  return isNonAnswer(tidy) ? null : tidy;
}

/** The tidied answer in curly quotes, where any grammar fits, or null. */
export function quoteTypedAnswer(text) {
  const tidy = tidyTypedAnswer(text);
  return tidy && `“${tidy}”`;
}
