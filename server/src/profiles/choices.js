// Keys are stored in members' rows: add options freely, but never rename or reuse a key.

/** The five hobby questions. The last option of each suits almost anyone. */
export const HOBBY_GROUPS = {
  dayOut: {
    hiking: 'Hiking',
    museums: 'Museums',
    markets: 'Flea markets',
    hot_springs: 'Hot springs',
    seaside: 'The seaside',
    cafes: 'Cafés',
  },
  move: {
    running: 'Running',
    yoga: 'Yoga',
    cycling: 'Cycling',
    swimming: 'Swimming',
    dancing: 'Dancing',
    walking: 'A good walk',
  },
  evening: {
    novels: 'Novels',
    cooking: 'Cooking',
    board_games: 'Board games',
    video_games: 'Video games',
    albums: 'A good album',
    series: 'A good series',
  },
  ticket: {
    live_music: 'Live music',
    theatre: 'Theatre',
    live_sport: 'Live sport',
    comedy: 'Comedy',
    train_trips: 'Train trips',
    cinema: 'Cinema',
  },
  make: {
    photography: 'Photography',
    pottery: 'Pottery',
    baking: 'Baking',
    languages: 'Languages',
    plants: 'Growing plants',
    trivia: 'Odd facts',
  },
};

export const HOBBIES = Object.assign({}, ...Object.values(HOBBY_GROUPS));

export const WORK_ATTITUDES = {
  craft: 'Getting really good at something',
  purpose: 'Being useful to someone',
  team: 'The people I do it with',
  challenge: 'Taking on something new',
  balance: 'Doing it well, then living well',
};

export const AREAS = {
  ebisu: 'Ebisu',
  shibuya: 'Shibuya',
  shinjuku: 'Shinjuku',
  ginza: 'Ginza',
  marunouchi: 'Marunouchi',
  omotesando: 'Omotesando',
  nakameguro: 'Nakameguro',
  roppongi: 'Roppongi',
  kagurazaka: 'Kagurazaka',
  ikebukuro: 'Ikebukuro',
  ueno: 'Ueno',
  kichijoji: 'Kichijoji',
};

export const CUISINES = {
  italian: 'Italian',
  sushi: 'Sushi',
  izakaya: 'Izakaya',
  french: 'French',
  yakiniku: 'Yakiniku',
  chinese: 'Chinese',
  korean: 'Korean',
  thai: 'Thai',
  indian: 'Indian',
  spanish: 'Spanish',
};
