import { asksFavourite } from './asksFavourite.js';

export const EVENING_QUESTIONS = {
  novels: {
    shared: [
      asksFavourite(
        'We both picked novels. Which one do you wish you could read again for the first time?',
      ),
      'Two readers, then. What’s the last book that kept you up far too late?',
      'We both like a novel. Which character would be the best company at dinner?',
      'You picked novels too! If you could spend a week inside one, which would it be?',
    ],
    contrast: ['You picked novels and I didn’t. Which one would have me hooked by page ten?'],
    recommendation: ['Which novel would you give as a present without even checking their taste?'],
    memory: [
      'What was the book that turned you into a reader?',
      'When did a novel last make you laugh or cry in public?',
    ],
    choice: [
      'A slim, perfect novel or a huge one to get lost in: which do you love more, and what’s your proof?',
    ],
    daydream: ['If you could change the ending of one novel, what would happen instead?'],
    opinion: ['Which much-loved novel do you secretly not get?'],
  },
  cooking: {
    shared: [
      asksFavourite('We both picked cooking. What do you make when you want to show off a little?'),
      'Two cooks, then. What’s your most glorious kitchen disaster?',
      'We both like to cook. Which ingredient sneaks into nearly everything you make?',
      'You picked cooking too! What do you make when nobody’s there to judge?',
    ],
    contrast: [
      'You picked cooking and I didn’t. Which job in the kitchen would you trust me with?',
    ],
    recommendation: ['What do you cook that tastes like far more effort than it is?'],
    memory: [
      'What’s the first dish you were proud of cooking?',
      'Who taught you your best cooking trick, and what is it?',
    ],
    choice: ['The law or a polite suggestion: how do you treat a recipe when you cook?'],
    daydream: [
      'If you could take a cooking lesson anywhere in the world, what would you go to learn?',
    ],
    opinion: ['Which rule of cooking do you cheerfully ignore?'],
  },
  board_games: {
    shared: [
      'We both picked board games. Which one would you most fancy your chances at against me?',
      'We both like board games. What should I be warned about before playing you?',
      'Two board gamers, then. Which win are you still a little smug about?',
      'You picked board games too! Which one shows you what people are really like?',
    ],
    contrast: ['You picked board games and I didn’t. Which box would you open to convert me?'],
    recommendation: ['What’s the best board game for exactly two people?'],
    memory: [
      'Which board game got you hooked in the first place?',
      'What’s the finest betrayal you’ve witnessed over a board game?',
    ],
    choice: [
      'Careful planning, wild luck or barefaced lying: how do you tend to win at board games?',
    ],
    daydream: ['If you invented a board game, what would it be about?'],
    opinion: ['How do you behave when a board game is going very badly for you?'],
  },
  video_games: {
    shared: [
      'We both picked video games. Which game’s world would you book a holiday in?',
      'Two gamers, then. What’s the first video game you really loved?',
      'We both like video games. What sort of teammate would I be getting?',
      asksFavourite(
        'You picked video games too! Which one do you wish you could forget and play fresh?',
      ),
    ],
    contrast: [
      'You picked video games and I didn’t. What would you put on before handing me the controller?',
    ],
    recommendation: ['What’s the best video game for two people and one sofa?'],
    memory: [
      'Which video game victory are you unreasonably proud of?',
      'When did a video game make you stop playing just to look around?',
    ],
    choice: [
      'Saving the world or doing every side quest: what do you really get up to in a video game?',
    ],
    daydream: ['If you could keep one item or power from a video game, what would you take?'],
    opinion: ['Which bit of video game music will be in your head for life?'],
  },
  albums: {
    shared: [
      asksFavourite('We both like a good album. Which one has not a single track you’d skip?'),
      'We both picked a good album. What’s the first one that felt like yours?',
      'Two album people, then. Which one takes you straight back to a particular summer?',
      'You picked a good album too! What would you put on for a rainy evening?',
    ],
    contrast: ['You picked a good album and I didn’t. Which one deserves a whole evening of mine?'],
    recommendation: ['Which album do you wish more people knew, just so you could talk about it?'],
    memory: [
      'Which album took a few listens and then took over your life?',
      'Who gets the credit, or the blame, for your taste in music?',
    ],
    choice: [
      'An album on headphones in the dark or out loud with the lights on: which, and what’s playing?',
    ],
    daydream: ['If you could have sat in on the recording of any album, which would it be?'],
    opinion: ['What’s the greatest opening track on any album?'],
  },
  series: {
    shared: [
      'We both like a good series. Which one made “just one more episode” a complete lie?',
      asksFavourite(
        'We both picked a good series. Which one would you gladly watch again from the start?',
      ),
      'Two votes for a good series. Which character do you miss like an old friend?',
      'You picked a good series too! If you could have a small part in one, who would you play?',
    ],
    contrast: ['You picked a good series and I didn’t. Which first episode would get me?'],
    recommendation: ['What’s a brilliant series that nobody you know has seen?'],
    memory: [
      'Which series finale are you still not over?',
      'What’s the first series you remember refusing to miss?',
    ],
    choice: [
      'A great series in one weekend or rationed out for weeks: which are you, and what’s the evidence?',
    ],
    daydream: ['If you could order one more season of any series, which would get it?'],
    opinion: ['Which side character deserves a series of their own?'],
  },
};
