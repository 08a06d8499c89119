import { AREAS, CUISINES, HOBBY_GROUPS, WORK_ATTITUDES } from './choices.js';

export const TYPED_MAX_LENGTH = 60;

/** Ionicons names, for hobbies and work attitudes. */
const ICONS = {
  hiking: 'trail-sign-outline',
  museums: 'easel-outline',
  markets: 'pricetags-outline',
  hot_springs: 'flame-outline',
  seaside: 'sunny-outline',
  cafes: 'cafe-outline',
  running: 'stopwatch-outline',
  yoga: 'body-outline',
  cycling: 'bicycle-outline',
  swimming: 'water-outline',
  dancing: 'musical-notes-outline',
  walking: 'footsteps-outline',
  novels: 'book-outline',
  cooking: 'restaurant-outline',
  board_games: 'dice-outline',
  video_games: 'game-controller-outline',
  albums: 'disc-outline',
  series: 'tv-outline',
  live_music: 'mic-outline',
  theatre: 'ticket-outline',
  live_sport: 'baseball-outline',
  comedy: 'happy-outline',
  train_trips: 'train-outline',
  cinema: 'film-outline',
  photography: 'camera-outline',
  pottery: 'hand-left-outline',
  baking: 'egg-outline',
  languages: 'language-outline',
  plants: 'leaf-outline',
  trivia: 'bulb-outline',
  craft: 'construct-outline',
  purpose: 'heart-outline',
  team: 'people-outline',
  challenge: 'rocket-outline',
  balance: 'partly-sunny-outline',
};

// None of these asks where someone can regularly be found: strangers read the answers.
const FAVOURITES = {
  hiking: ['What’s your favourite trail or mountain?', 'Mount Takao in autumn'],
  museums: ['What’s your favourite museum or gallery?', 'The Nezu Museum'],
  markets: ['What’s your favourite flea-market find?', 'A brass desk lamp'],
  hot_springs: ['What’s your favourite hot spring?', 'Kusatsu in the snow'],
  seaside: ['What’s your favourite place by the sea?', 'Hayama at sunset'],
  cafes: ['What’s your favourite café order?', 'A flat white and cheesecake'],
  running: ['What’s your favourite reward after a run?', 'A second breakfast'],
  yoga: ['What’s your favourite yoga pose?', 'The one where you lie down'],
  cycling: ['What’s your favourite bike ride so far?', 'The Shimanami Kaido'],
  swimming: ['Where’s the best place you’ve ever swum?', 'A river in Shikoku'],
  dancing: ['What’s your favourite song to dance to?', 'Plastic Love'],
  walking: ['What’s the best walk you’ve ever taken?', 'The Philosopher’s Path'],
  novels: ['What’s your favourite novel?', 'Piranesi'],
  cooking: ['What’s your favourite thing to cook?', 'Gyoza from scratch'],
  board_games: ['What’s your favourite board game?', 'Carcassonne'],
  video_games: ['What’s your favourite video game?', 'Stardew Valley'],
  albums: ['What’s your favourite album?', 'Kind of Blue'],
  series: ['What’s your favourite series?', 'Midnight Diner'],
  live_music: ['Who’s the best act you’ve seen live?', 'Sakanaction'],
  theatre: ['What’s your favourite play or musical?', 'Twelfth Night'],
  live_sport: ['What’s your favourite team or sport to watch?', 'The Yakult Swallows'],
  comedy: ['Who’s your favourite comedian or comedy act?', 'Sandwichman'],
  train_trips: ['What’s your favourite train journey?', 'The Enoden to Kamakura'],
  cinema: ['What’s your favourite film?', 'Tampopo'],
  photography: ['What’s your favourite thing to photograph?', 'Old shop signs'],
  pottery: ['What’s your favourite piece of pottery, made or found?', 'A lopsided blue mug'],
  baking: ['What’s your favourite thing to bake?', 'Cinnamon buns'],
  languages: ['What’s your favourite word, in any language?', 'Komorebi'],
  plants: ['What’s your favourite plant?', 'A stubborn lemon tree'],
  trivia: ['What’s your favourite odd fact?', 'Octopuses have three hearts'],
};

const choice = (key, labels, prompt, hint) => ({
  key,
  kind: 'choice',
  prompt,
  hint,
  options: Object.entries(labels).map(([option, label]) => ({
    key: option,
    label,
    icon: ICONS[option],
  })),
});

const hobby = (key, prompt, hint) => choice(key, HOBBY_GROUPS[key], prompt, hint);

const typed = (key, wording) => ({ key, kind: 'text', maxLength: TYPED_MAX_LENGTH, ...wording });

/** The twelve sign-up questions, in the order they are asked. */
export const QUESTIONS = [
  hobby('dayOut', 'A whole day off. What’s the plan?', 'Pick the closest. Nobody is marking this.'),
  hobby('move', 'How do you like to get moving?'),
  hobby('evening', 'What makes a good evening at home?'),
  hobby('ticket', 'A friend has a spare ticket. What do you hope it’s for?'),
  hobby('make', 'What do you enjoy making or learning?', 'Beginners count.'),
  typed('favourite', {
    byHobby: Object.fromEntries(
      Object.entries(FAVOURITES).map(([key, [prompt, example]]) => [key, { prompt, example }]),
    ),
  }),
  choice('workAttitude', WORK_ATTITUDES, 'What does work mean to you?'),
  typed('workHighlight', {
    prompt: 'What’s the best part of a working day?',
    example: 'The moment a problem gives in',
  }),
  choice(
    'area',
    AREAS,
    'Where would you like to meet for a date?',
    'Somewhere you enjoy going. It needn’t be near home.',
  ),
  choice('cuisineFirst', CUISINES, 'A table for two. What are you eating?'),
  choice('cuisineSecond', CUISINES, 'And if that place is full?'),
  typed('wish', { prompt: 'What’s something you’d love to try?', example: 'Sea kayaking' }),
];
