import { asksFavourite } from './asksFavourite.js';

// Members pick these as something to make or learn, so the questions must suit a beginner too.
export const MAKE_QUESTIONS = {
  photography: {
    shared: [
      asksFavourite('We both picked photography. What do you have far too many pictures of?'),
      'We both like photography. What’s the story behind a picture you’re really glad you took?',
      'Two votes for photography. With one roll of film and a ticket anywhere, where would you go?',
      'You picked photography too! What’s the best shot you ever missed?',
    ],
    contrast: [
      'You picked photography and I didn’t. What one tip would rescue my holiday pictures?',
    ],
    recommendation: ['Where is it almost impossible to take a bad photo?'],
    memory: [
      'Which of your photos is technically terrible but a favourite anyway?',
      'What’s the last thing that made you stop and take a picture?',
    ],
    choice: [
      'People, places or animals: if you could photograph only one for a year, what would fill the album?',
    ],
    daydream: ['If you could take a camera to any time in history, what would you come back with?'],
    opinion: ['Which ordinary thing can you never walk past without wanting a photo?'],
  },
  pottery: {
    shared: [
      'We both picked pottery. What would you most love to point at and say “I made that”?',
      asksFavourite('We both like pottery. What’s the story of your favourite cup or bowl?'),
      'Two votes for pottery. What first made you want to get your hands in the clay?',
      'You picked pottery too! If you made the perfect bowl, what’s the first thing you’d eat from it?',
    ],
    contrast: [
      'You picked pottery and I didn’t. What should I attempt with my first lump of clay?',
    ],
    recommendation: ['Where would you go to look at beautiful pots and try not to buy them all?'],
    memory: [
      'What’s the wonkiest thing you’ve ever made, in clay or otherwise, and loved anyway?',
      asksFavourite('Which piece of pottery would you be saddest to drop?'),
    ],
    choice: [
      'Smooth and perfect or rough with thumbprints: what does your kind of pottery look like?',
    ],
    daydream: [
      'If you had a pottery studio to yourself for a month, what would come out of the kiln?',
    ],
    opinion: ['If you were making the perfect mug, what would you be fussiest about?'],
  },
  baking: {
    shared: [
      'We both picked baking. What would you bake to win over a room of strangers?',
      'We both like baking. What’s the best smell that can come out of an oven?',
      'Two votes for baking. Which bake would you love to get exactly right, just once?',
      'You picked baking too! If you had a tiny bakery, what would sell out first?',
    ],
    contrast: [
      'You picked baking and I didn’t. If I volunteer as taster, what am I getting first?',
    ],
    recommendation: ['What’s worth baking yourself, even with a good bakery next door?'],
    memory: [
      'What have you baked that looked dreadful and tasted wonderful?',
      'Whose baking do you remember most fondly?',
    ],
    choice: [
      'Bread, cakes or biscuits: if you could bake only one, what would be hardest to give up?',
    ],
    daydream: ['If you baked your own dream birthday cake, what would go in it?'],
    opinion: ['Which part of baking is secretly better than the eating?'],
  },
  languages: {
    shared: [
      asksFavourite('We both picked languages. What’s a word you love that just won’t translate?'),
      'We both like languages. What’s your best mix-up in one that isn’t your own?',
      'Two votes for languages. If you woke up fluent in a new one, where would you go to show off?',
      'You picked languages too! What’s the most useless phrase you can say perfectly?',
    ],
    contrast: ['You picked languages and I didn’t. Which one phrase would you teach me first?'],
    recommendation: [
      'What’s the most enjoyable way to learn a language that still counts as studying?',
    ],
    memory: [
      'When did a few words of another language get you surprisingly far?',
      'What first made you curious about another language?',
    ],
    choice: [
      'Ten languages badly or one more perfectly: which would you take, and what would you do with it?',
    ],
    daydream: ['If you could add one word to every language, what would it mean?'],
    opinion: ['Which language could you listen to all day without understanding a word?'],
  },
  plants: {
    shared: [
      'We both picked growing plants. Which one would you be proudest to keep alive?',
      'We both like plants. If you had a huge greenhouse, what would you fill it with?',
      'Two plant people, then. What’s the most dramatic plant you’ve ever known?',
      'You picked growing plants too! What’s the first thing you ever tried to grow?',
    ],
    contrast: ['You picked growing plants and I didn’t. Which one would you trust me with?'],
    recommendation: ['Which garden or park gives you the worst plant envy?'],
    memory: [
      'Which plant do you owe an apology to?',
      'Who or what got you interested in growing things?',
    ],
    choice: [
      'Things to eat, things that flower or just enormous leaves: what would fill your dream garden?',
    ],
    daydream: ['If a plant could review you as its owner, what would it say?'],
    opinion: ['Which plant or flower are you happiest to see come back each year?'],
  },
  trivia: {
    shared: [
      asksFavourite(
        'We both picked odd facts. Which one are you always hoping for an excuse to share?',
      ),
      'We both like odd facts. What’s one that sounds made up but isn’t?',
      'Two collectors of odd facts, then. On a quiz team, which subject should I leave to you?',
      'You picked odd facts too! What’s the last thing you looked up and lost an hour to?',
    ],
    contrast: ['You picked odd facts and I didn’t. Which one should start my collection?'],
    recommendation: ['What’s your best odd fact about an animal?'],
    memory: [
      'Which “fact” did you happily repeat for years before learning it was wrong?',
      'Every collector of odd facts starts somewhere. What were you an expert on at eight?',
    ],
    choice: [
      'Space, history or the deep sea: which has the best odd facts, and what’s your proof?',
    ],
    daydream: ['If you could learn the true facts behind one mystery, which would you choose?'],
    opinion: ['Which dull-sounding subject is secretly full of great facts?'],
  },
};
