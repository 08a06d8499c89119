/** Each cuisine as it is named inside a sentence, for `{food}`. */
export const FOODS = {
  italian: 'Italian food',
  sushi: 'sushi',
  izakaya: 'an izakaya dinner',
  french: 'French food',
  yakiniku: 'yakiniku',
  chinese: 'Chinese food',
  korean: 'Korean food',
  thai: 'Thai food',
  indian: 'Indian food',
  spanish: 'Spanish food',
};

/** The same in one word, for `{first}` and `{second}`, where two are offered side by side. */
export const inOneWord = (cuisine) => FOODS[cuisine].replace(/^an | food$| dinner$/g, '');

export const BY_CUISINE = {
  italian: [
    'Pizza in {area} strikes me as a low-risk way to meet.',
    'We could do a lot worse than a little Italian place in {area}.',
    'Even a bad date is fine with pasta, so let’s try our luck in {area}.',
    'Shall we split a pizza in {area} and take it from there?',
    'Italian in {area} would be a fine place to start.',
    'Pick an Italian place in {area} and I’ll bring the appetite.',
    'Your turn, ideally over Italian in {area}.',
    'Italian in {area}, one tiramisu, two spoons?',
    'Let’s get Italian in {area} and both pretend we won’t want dessert.',
    'I’m prepared to risk spaghetti on a first date in {area} if you are.',
    'The rest is best explained over pasta in {area}.',
    'Meet me for Italian in {area} and the last slice is yours.',
    'I suspect we’d get on over a bowl of pasta in {area}.',
    'Come for Italian in {area}, and maybe don’t wear white.',
  ],
  sushi: [
    'How about sushi in {area}, with or without the conveyor belt?',
    'Good sushi in {area} deserves a witness, so come along.',
    'Say “sushi in {area}” and watch how fast I reply.',
    'Side by side at a sushi counter in {area} seems a nice way to meet.',
    'Two seats at a sushi counter in {area} would suit me very well.',
    'Sushi in {area}, and we’ll take it one piece at a time?',
    'Let’s have sushi in {area} and see what each of us saves for last.',
    'Join me for sushi in {area}, where nothing goes cold while we talk.',
    'I’d like to hear about you over sushi in {area}.',
    'If sushi in {area} sounds good, we already agree on something.',
    'Meet me for sushi in {area} and I might give up the last piece of tuna.',
    'Further details are available over sushi in {area}.',
  ],
  izakaya: [
    'Somewhere in {area} there’s an izakaya with two stools free.',
    'Shall we follow the red lanterns to an izakaya in {area}?',
    'Let’s find an izakaya in {area} and order slightly too much.',
    'An izakaya in {area}, and you pick the first three dishes?',
    'The rest can come out plate by plate at an izakaya in {area}.',
    'Meet me at an izakaya in {area} and we’ll be polite about the last piece of karaage.',
    'I know how this should start, and it’s with edamame at an izakaya in {area}.',
    'A corner table at an izakaya in {area} would do nicely.',
    'Come and help me get through an izakaya menu in {area}.',
    'Bring your best story to an izakaya in {area}.',
  ],
  french: [
    'Let’s mispronounce a French menu together in {area}.',
    'French food in {area}, and you can crack the crème brûlée?',
    'I’d like to continue this at a small French place in {area}.',
    'Meet me for French food in {area}, where at worst there will be butter.',
    'A French bistro in {area} seems a civilised place to begin.',
    'If you’d stay for the cheese, let’s find somewhere French in {area}.',
    'Join me for French food in {area}, and yes to more bread.',
    'The rest can wait for a long French dinner in {area}.',
  ],
  yakiniku: [
    'Yakiniku in {area}, and we take turns with the tongs?',
    'Feel free to grill me over yakiniku in {area}.',
    'Let’s have yakiniku in {area} and try to talk without burning anything.',
    'Meet me for yakiniku in {area}, and don’t wear your best coat.',
    'I suggest yakiniku in {area}, where any silence comes with a sizzle.',
    'If you can be trusted with the tongs, there’s yakiniku in {area}.',
    'For breaking the ice, I recommend yakiniku in {area}.',
    'I’d happily go home smelling of smoke after yakiniku in {area}.',
  ],
  chinese: [
    'Chinese food in {area} needs at least two people, which is where you come in.',
    'Let’s get Chinese food in {area} and negotiate over the last dumpling.',
    'Chinese food in {area}, with everything in the middle to share?',
    'Come and over-order with me at a Chinese place in {area}.',
    'I’d like to hear your story over dumplings in {area}.',
    'If you share your dumplings, I’ll see you in {area}.',
    'A table full of Chinese food in {area} would be a fine beginning.',
    'Meet me for Chinese food in {area} and I’ll keep your tea topped up.',
  ],
  korean: [
    'Let’s get Korean food in {area} and run out of table.',
    'Korean food in {area}, with a fair division of the side dishes?',
    'Meet me in {area} for something Korean and still bubbling.',
    'I’d like to compare notes over Korean food in {area}.',
    'If you’d ask for more kimchi, we should have dinner in {area}.',
    'Come for Korean food in {area}, where the side dishes can break the ice.',
    'A Korean stew in {area} really calls for two spoons.',
    'The rest goes well with Korean food in {area}.',
  ],
  thai: [
    'Thai food in {area}, and you choose how spicy?',
    'Let’s get Thai food in {area} and be honest about how much chilli we can take.',
    'Meet me for Thai food in {area}, and blame any blushing on the chilli.',
    'I’d like to get acquainted over a Thai curry in {area}.',
    'If you have views on coriander, share them over Thai food in {area}.',
    'Thai food in {area} would make a warm start.',
    'Come and split a pad thai with me in {area}.',
    'Everything else can be covered over Thai food in {area}.',
  ],
  indian: [
    'Indian food in {area}, with a naan too big for the table?',
    'Let’s get Indian food in {area}, order two curries and swap halfway.',
    'I could use some help with an enormous naan in {area}.',
    'Meet me for Indian food in {area} and we’ll agree on a spice level.',
    'Tell me about yourself over Indian food in {area}.',
    'If you’d say yes to a second naan, I’ll see you in {area}.',
    'An Indian dinner in {area} seems the natural next step.',
    'Come hungry, because I’m thinking Indian food in {area}.',
  ],
  spanish: [
    'Paella is for a minimum of two, so I need you in {area}.',
    'Tapas in {area}, and we keep ordering as long as it’s going well?',
    'Let’s start small, with tapas in {area}.',
    'Meet me for Spanish food in {area} and the last croqueta is yours.',
    'I’d like to swap stories over Spanish food in {area}.',
    'If you’re good at sharing, there are tapas waiting in {area}.',
    'A slow Spanish dinner in {area} would suit me perfectly.',
    'Come and cover a small table with tapas in {area}.',
  ],
};

export const BY_AREA = {
  ebisu: [
    'Let’s comb the back streets of Ebisu for {food}.',
    'Ebisu has its own god of luck, so {food} there can hardly go wrong.',
    'Ebisu is named after a beer, which seems reason enough to meet there for {food}.',
    'Meet me by the Ebisu statue and we’ll go in search of {food}.',
  ],
  shibuya: [
    'If we can find each other in Shibuya, we’ll have earned {food}.',
    'Let’s meet in Shibuya for {food}, and I won’t keep you waiting like Hachiko.',
  ],
  shinjuku: [
    'Let’s try for {food} in Shinjuku, assuming we pick the same exit.',
    'If we both make it out of Shinjuku station, I suggest {food}.',
  ],
  ginza: [
    'Let’s window-shop in Ginza and save our money for {food}.',
    'I’d put on the good shoes for {food} in Ginza.',
  ],
  marunouchi: [
    'Let’s be the two people in Marunouchi heading for {food} instead of a meeting.',
    'Meet me by the red bricks in Marunouchi and we’ll track down {food}.',
  ],
  omotesando: [
    'Let’s get mildly lost behind Omotesando on the way to {food}.',
    'Meet me under the trees in Omotesando and we’ll look for {food}.',
  ],
  nakameguro: [
    'How about a stroll along the river in Nakameguro, then {food}?',
    'Blossom or no blossom, I’m up for {food} in Nakameguro.',
  ],
  roppongi: [
    'Meet me under the giant spider in Roppongi, and things can only improve with {food}.',
    'My idea of a big night in Roppongi is {food} and a good conversation.',
  ],
  kagurazaka: [
    'Let’s take a wrong turn in Kagurazaka and hope it leads to {food}.',
    'I’d gladly climb the slope in Kagurazaka for {food} and good company.',
  ],
  ikebukuro: [
    'Meet me by the owl in Ikebukuro and we’ll hunt down {food}.',
    'Pick a side of Ikebukuro station and I’ll see you there for {food}.',
  ],
  ueno: [
    'How about once round the pond in Ueno, followed by {food}?',
    'Let’s start in Ueno Park and follow our noses to {food}.',
  ],
  kichijoji: [
    'Let’s meet in Kichijoji for {food}, swan boats strictly optional.',
    'How about a lap of the park in Kichijoji, followed by {food}?',
  ],
};

export const EITHER_CUISINE = [
  'I’m torn between {first} and {second} in {area}, so you get the deciding vote.',
  'Plan A is {first} in {area}, and plan B is {second} next door.',
  'Shall we say {area}, for {first} or {second}?',
  'Let’s try {first} in {area}, and keep {second} for a second date.',
  'Our first big decision could be {first} or {second} in {area}.',
  'I’d suggest {first} in {area}, but could be won round to {second}.',
  'Meet me in {area} and we’ll toss a coin for {first} or {second}.',
  'For dinner in {area} my vote is {first}, with {second} a close runner-up.',
];

/** These answer the wish in the sentence before. */
export const AFTER_WISH = [
  'We could work up to that with {food} in {area}.',
  '{Food} in {area} might be easier to arrange first.',
  'First, though, {food} in {area}?',
  'We can discuss the details over {food} in {area}.',
  'For a first date, {food} in {area} will do nicely.',
  'Until then, I’d be very happy with {food} in {area}.',
  'That can wait until we’ve tried {food} in {area}.',
  'Step one, obviously, is {food} in {area}.',
];
