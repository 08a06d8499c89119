import { HOBBY_GROUPS } from '../choices.js';
import { CONTRASTS } from './phrases/contrasts.js';
import { THEMES } from './phrases/themes.js';
import { shuffled } from './shuffled.js';

const MAX_FACTS = 7;
const HOBBY_KEYS = Object.keys(HOBBY_GROUPS);

/** One thing to say, and the keys of the answers that it tells. */
const beat = (role, ...facts) => ({ role, facts });

/** The question whose hobby the typed favourite belongs to, if there is a favourite to tell. */
const favouredKey = (answers, typed) =>
  HOBBY_KEYS.find((key) => typed.favourite && answers[key] === answers.favouriteOf);

/**
 * Every angle that these answers allow, as the beat that would open the bio. Those that lead into
 * something the member typed come first, as they make the most personal bios.
 */
export function findAngles(answers, typed, random) {
  const pairsIn = (role, hooks) =>
    HOBBY_KEYS.flatMap((first) =>
      HOBBY_KEYS.filter((second) => hooks[answers[first]]?.[answers[second]]).map((second) =>
        beat(role, first, second),
      ),
    );
  const angles = [
    ...pairsIn('contrast', CONTRASTS),
    ...pairsIn('theme', THEMES),
    ...HOBBY_KEYS.map((key) => beat('portrait', key)),
    ...(typed.wish ? [beat('wishHook', 'wish')] : []),
  ];
  const favoured = favouredKey(answers, typed);
  const isPersonal = ({ facts }) =>
    Boolean(favoured) && (facts.includes(favoured) || facts.includes('wish'));
  return shuffled(angles, random).sort((a, b) => isPersonal(b) - isPersonal(a));
}

/** A favourite is only ever told straight after its hobby, and a lone hobby gets company. */
function planDetail(hook, favoured, random) {
  const favourite = beat('favourite', 'favourite');
  const [other] = shuffled(
    HOBBY_KEYS.filter((key) => !hook.facts.includes(key)),
    random,
  );
  if (hook.facts.includes(favoured)) {
    return hook.role === 'portrait' ? [favourite, beat('aside', other)] : [favourite];
  }
  const role = hook.role === 'wishHook' ? 'meanwhile' : 'aside';
  return favoured && random() < 0.75 ? [beat(role, favoured), favourite] : [beat(role, other)];
}

function planWork(highlight, room, random) {
  const attitudeBeat = beat('attitude', 'workAttitude');
  const highlightBeat = beat('highlight', 'workHighlight');
  if (!highlight || random() < 0.1) return [attitudeBeat];
  if (room < 2) return [random() < 0.3 ? highlightBeat : attitudeBeat];
  return highlight.thing && random() < 0.6
    ? [beat('workingDay', 'workHighlight', 'workAttitude')]
    : [attitudeBeat, highlightBeat];
}

/** Builds on an opening beat: five to seven facts, as hook, detail, work, wish and invitation. */
export function planBio(hook, answers, typed, random) {
  const table = beat('invitation', 'area', 'cuisineFirst');
  const roomAfter = (...beats) => MAX_FACTS - beats.flat().flatMap(({ facts }) => facts).length;

  const opening = [hook, ...planDetail(hook, favouredKey(answers, typed), random)];
  const canWish = typed.wish && hook.role !== 'wishHook' && roomAfter(opening, table) > 1;
  const wish = canWish && random() < 0.8 ? [beat('wish', 'wish')] : [];
  const work = planWork(typed.workHighlight, roomAfter(opening, wish, table), random);
  const offersChoice = roomAfter(opening, work, wish, table) > 0 && random() < 0.5;
  const invitation = offersChoice ? beat('choiceOfTables', ...table.facts, 'cuisineSecond') : table;
  return [...opening, ...work, ...wish, invitation];
}
