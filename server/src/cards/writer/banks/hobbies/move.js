import { asksFavourite } from './asksFavourite.js';

export const MOVE_QUESTIONS = {
  running: {
    shared: [
      'We both picked running. What do you promise yourself to get through the last stretch?',
      'Two runners, then. Which run would you love to do again, just for the scenery?',
      'We both like a run. Which song makes you speed up whether you meant to or not?',
      asksFavourite(
        'You picked running too! What’s the best thing in the world to eat afterwards?',
      ),
    ],
    contrast: [
      'You picked running and I didn’t. What’s the good part that nobody tells you about?',
    ],
    recommendation: ['What’s the best thing to listen to on a run, silence included?'],
    memory: [
      'What’s the funniest thing you’ve seen while out on a run?',
      'How did running first talk you into it?',
    ],
    choice: [
      'Warm rain, frosty sunshine or a summer night: what’s your idea of perfect running weather?',
    ],
    daydream: [
      'If any city in the world closed its streets for you to run through, which would you pick?',
    ],
    opinion: ['Where does your mind go when you run?'],
  },
  yoga: {
    shared: [
      'We both picked yoga. Which pose are you still not on speaking terms with?',
      'We both like yoga. What do you really think about when you’re meant to be clearing your mind?',
      'Two votes for yoga. If you could unroll a mat anywhere on earth, where would it go?',
      'You picked yoga too! How did your very first try go?',
    ],
    contrast: [
      'You picked yoga and I didn’t. Which pose would you start me on, and which would you spare me?',
    ],
    recommendation: [asksFavourite('If you could keep only one yoga pose, which would it be?')],
    memory: [
      'When have you come closest to laughing in the middle of yoga?',
      'Who or what first got you onto a yoga mat?',
    ],
    choice: [
      'Yoga that makes you work or yoga that’s nearly a nap: what does your ideal hour look like?',
    ],
    daydream: [
      'If you designed a yoga retreat, what very un-yoga thing would be on the timetable?',
    ],
    opinion: ['Which yoga pose needs a more honest name, and what would you call it?'],
  },
  cycling: {
    shared: [
      asksFavourite('We both picked cycling. Which ride did you wish would never end?'),
      'Two cyclists, then. What food would you pedal a silly distance for?',
      'We both like cycling. What do you remember about your very first bike?',
      'You picked cycling too! Given a week and a tailwind, where would you ride?',
    ],
    contrast: ['You picked cycling and I didn’t. Which ride would get me hooked?'],
    recommendation: ['Which place is far better seen from a bike?'],
    memory: [
      'What’s the best thing you’ve found by taking a wrong turn on a bike?',
      'What’s the furthest a bike has ever taken you, and how did you celebrate?',
    ],
    choice: [
      'A flat ride by the water or a hard climb and a glorious descent: what’s your perfect day on a bike?',
    ],
    daydream: ['If someone built you any bike you liked, what would it look like?'],
    opinion: ['What do you tell yourself halfway up a hill on a bike?'],
  },
  swimming: {
    shared: [
      asksFavourite('We both picked swimming. Where was the best swim of your life?'),
      'Two swimmers, then. How do you get into cold water: one leap, or long negotiations?',
      'We both like a swim. What are you always hungry for afterwards?',
      'You picked swimming too! If you could dive in anywhere on earth right now, where would it be?',
    ],
    contrast: ['You picked swimming and I didn’t. What would you say to get me into the water?'],
    recommendation: ['Where’s the clearest water you’ve ever swum in?'],
    memory: [
      'What do you remember about learning to swim?',
      'What’s the coldest swim you’ve had, and whose idea was it?',
    ],
    choice: [
      'The sea, a mountain lake or a pool all to yourself: what does your dream swim look like?',
    ],
    daydream: ['If you could swim alongside any animal for an hour, which would you choose?'],
    opinion: ['Which swimming stroke best matches your personality?'],
  },
  dancing: {
    shared: [
      asksFavourite('We both picked dancing. Which song gets you up every single time?'),
      'We both like to dance. What’s the unlikeliest place you’ve turned into a dance floor?',
      'Two votes for dancing. Which style would you love to wake up brilliant at?',
      'You picked dancing too! How would your friends describe your moves?',
    ],
    contrast: [
      'You picked dancing and I didn’t. Which song would you use to get me out of my chair?',
    ],
    recommendation: [asksFavourite('What’s the best song for dancing when nobody’s watching?')],
    memory: [
      'When did you last dance for far longer than you meant to?',
      'What’s the first dance you remember learning?',
    ],
    choice: ['Proper steps or making it all up: what happens when you get on a dance floor?'],
    daydream: ['If you could step into any dance scene from a film or video, which would it be?'],
    opinion: ['Who could you watch dance all day?'],
  },
  walking: {
    shared: [
      'We both like a good walk. What do you always have to stop and look at?',
      'We both picked walking. What’s the best thing you’ve found by getting a bit lost?',
      'Two walkers, then. Which city have you most enjoyed on foot?',
      'You picked a good walk too! What should be waiting at the end of one?',
    ],
    contrast: [
      'You picked a good walk and I didn’t. What would you point out that I’d march straight past?',
    ],
    recommendation: ['Where would you take a visitor for a walk to make them fall for Tokyo?'],
    memory: [
      'When did a short stroll get completely out of hand?',
      'What’s the last thing you saw on a walk that made you smile?',
    ],
    choice: ['A river, a park or the back streets: where does a walk go when you’re in charge?'],
    daydream: ['If you could take a long walk with anyone from history, who would you ask?'],
    opinion: ['Which month is the best one for a long walk, and what makes it so?'],
  },
};
