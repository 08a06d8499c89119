import { HOBBY_GROUPS } from '../choices.js';
import { CONTRASTS } from './phrases/contrasts.js';
import { THEMES } from './phrases/themes.js';
import { shuffled } from './shuffled.js';

const MAX_FACTS = 7;

/** The order of a bio: hook, detail, work, invitation. */
const ORDER = [
  ...['contrast', 'theme', 'portrait', 'wishHook'],
  ...['meanwhile', 'favourite', 'aside'],
  ...['attitude', 'highlight'],
  ...['wish', 'invitation', 'choiceOfTables'],
];

/** One thing to say, and the keys of the answers that it tells. */
const beat = (role, ...facts) => ({ role, facts });

const HOBBY_KEYS = Object.keys(HOBBY_GROUPS);

/** Every angle that these answers allow, as the beat that would open the bio, in random order. */
export function findAngles(answers, typed, random) {
  const pairsIn = (role, hooks) =>
    HOBBY_KEYS.flatMap((first) =>
      HOBBY_KEYS.filter((second) => hooks[answers[first]]?.[answers[second]]).map((second) =>
        beat(role, first, second),
      ),
    );
  return shuffled(
    [
      ...pairsIn('contrast', CONTRASTS),
      ...pairsIn('theme', THEMES),
      ...HOBBY_KEYS.map((key) => beat('portrait', key)),
      // Twice, or the many hobby angles would crowd it out.
      ...(typed.wish ? [beat('wishHook', 'wish'), beat('wishHook', 'wish')] : []),
    ],
    random,
  );
}

/** Builds on an opening beat: five to seven facts, as beats in reading order. No wording yet. */
export function planBio(hook, answers, typed, random) {
  const chance = (share) => random() < share;
  const hooked = (key) => hook.facts.includes(key);
  const followsHook = hook.facts.some((key) => answers[key] === answers.favouriteOf);
  const tellsFavourite = typed.favourite && (followsHook || chance(0.6));
  const [hobby, anotherHobby] = shuffled(
    HOBBY_KEYS.filter(
      (key) => !hooked(key) && !(tellsFavourite && answers[key] === answers.favouriteOf),
    ),
    random,
  );

  const aside = beat(hooked('wish') ? 'meanwhile' : 'aside', hobby);
  const attitude = beat('attitude', 'workAttitude');
  const highlight = typed.workHighlight && beat('highlight', 'workHighlight');
  const wish = typed.wish && !hooked('wish') && beat('wish', 'wish');
  const hasOneHobbyAtMost = hook.facts.length === 1 && (followsHook || hooked('wish'));

  // In order of need. What the member typed comes before more hobbies: it is theirs alone.
  const wanted = [
    hook,
    tellsFavourite && beat('favourite', 'favourite'),
    (!tellsFavourite || hasOneHobbyAtMost) && aside,
    highlight && chance(0.3) ? highlight : attitude,
    chance(0.1)
      ? beat('choiceOfTables', 'area', 'cuisineFirst', 'cuisineSecond')
      : beat('invitation', 'area', 'cuisineFirst'),
    chance(0.75) && wish,
    attitude,
    chance(0.9) && highlight,
    aside,
    !tellsFavourite && hook.facts.length === 1 && beat('aside', anotherHobby),
  ];

  const beats = [];
  let facts = 0;
  for (const next of new Set(wanted.filter(Boolean))) {
    facts += next.facts.length;
    if (facts > MAX_FACTS) break;
    beats.push(next);
  }
  return beats.sort((a, b) => ORDER.indexOf(a.role) - ORDER.indexOf(b.role));
}
