import { asksFavourite } from './asksFavourite.js';

export const TICKET_QUESTIONS = {
  live_music: {
    shared: [
      asksFavourite('We both picked live music. Which gig would you relive tonight if you could?'),
      'We both like live music. What was your first concert, however embarrassing?',
      'Two votes for live music. Who, from any era, would you most love to see on stage?',
      'You picked live music too! Which song gave you goosebumps when you finally heard it live?',
    ],
    contrast: [
      'You picked live music and I didn’t. Who would you take me to see to prove your point?',
    ],
    recommendation: ['Who is far better live than on record?'],
    memory: [
      'What’s the greatest length you’ve gone to for a gig?',
      'Which act did you see live knowing nothing, and leave as a fan?',
    ],
    choice: [
      'A tiny basement, a stadium or a muddy field: where has live music made you happiest?',
    ],
    daydream: ['If you ran a one-day music festival, which three acts would you book?'],
    opinion: ['What’s the best song to sing along to with a whole crowd?'],
  },
  theatre: {
    shared: [
      'We both picked theatre. Which show were you still thinking about a week later?',
      'We both like the theatre. If nerves and talent were no object, which part would you play?',
      'Two theatregoers, then. What’s the first show you remember seeing?',
      'You picked theatre too! Which moment on stage made you forget to breathe?',
    ],
    contrast: ['You picked theatre and I didn’t. Which show would have me on my feet at the end?'],
    recommendation: [asksFavourite('Which play or musical would you see again tomorrow?')],
    memory: [
      'Which performance do you wish everyone you know had been in the theatre for?',
      'What’s the cleverest thing you’ve seen done with a stage?',
    ],
    choice: [
      'Humming, weeping or arguing: how do you like to leave a theatre, and which show last managed it?',
    ],
    daydream: ['If you could turn any book or film into a stage show, what would you pick?'],
    opinion: ['Who would you go to see on stage in absolutely anything?'],
  },
  live_sport: {
    shared: [
      'We both picked live sport. Which moment had you shouting the loudest?',
      'We both like live sport. What are you like to sit next to when it’s close?',
      'Two sports fans, then. With a ticket to any event in the world, where would you be?',
      'You picked live sport too! What’s the correct thing to eat in the stands?',
    ],
    contrast: [
      'You picked live sport and I didn’t. What would you take me to, to get me shouting?',
    ],
    recommendation: ['Which sport is far better in person than on television?'],
    memory: [
      'What do you remember about the first time you saw sport live?',
      'How did you end up cheering for whoever you cheer for?',
    ],
    choice: [
      'An easy win or a last-second nail-biter: what does your perfect day in the stands look like?',
    ],
    daydream: [
      'If you could be in the crowd for any moment in sporting history, which would it be?',
    ],
    opinion: ['Which athlete would leave you completely tongue-tied?'],
  },
  comedy: {
    shared: [
      asksFavourite(
        'We both picked comedy. Who can make you laugh before they’ve even said anything?',
      ),
      'We both like comedy. Which sketch or routine do you quote far too often?',
      'Two comedy fans, then. What’s the silliest thing that gets you every time?',
      'You picked comedy too! When did you last get the giggles at exactly the wrong moment?',
    ],
    contrast: ['You picked comedy and I didn’t. Who would you bet on to make me laugh?'],
    recommendation: ['Which comedian should be far more famous?'],
    memory: [
      'What’s the hardest you’ve ever laughed at a comedy show?',
      'What did you think was the height of comedy when you were ten?',
    ],
    choice: [
      'The fool or the long-suffering one: which half of a comedy double act are you, and who’d be the other?',
    ],
    daydream: ['If you had to do five minutes of stand-up, what would it be about?'],
    opinion: ['Which terrible joke will you defend as great comedy?'],
  },
  train_trips: {
    shared: [
      'We both picked train trips. What’s the best view you’ve had from the window?',
      'We both like a train trip. What do you buy to eat before you board?',
      asksFavourite('Two votes for train trips. Which journey were you sorry to see end?'),
      'You picked train trips too! With a free pass and three days, where would you go?',
    ],
    contrast: [
      'You picked train trips and I didn’t. Which line would have me glued to the window?',
    ],
    recommendation: [asksFavourite('Which train trip is worth it for the ride alone?')],
    memory: [
      'Where’s the best place you’ve ended up by getting off a train on a whim, or by mistake?',
      'What’s the loveliest little station you’ve passed through?',
    ],
    choice: [
      'The bullet train or the slow local with two carriages: which would you take, and where to?',
    ],
    daydream: ['If you boarded a sleeper train tonight, where would you like to wake up?'],
    opinion: ['What makes someone good company on a long train ride?'],
  },
  cinema: {
    shared: [
      'We both picked cinema. Which film are you really glad you saw on a big screen?',
      'We both like the cinema. What’s the first film you remember seeing in one?',
      'Two film fans, then. Which one will you defend no matter what the reviews say?',
      'You picked cinema too! If you had a screen to yourself for a night, what would you show?',
    ],
    contrast: [
      'You picked cinema and I didn’t. Which film would prove that the sofa isn’t the same?',
    ],
    recommendation: ['Which film do you envy people for not having seen yet?'],
    memory: [
      'What’s the last film that kept you in your seat right through the credits?',
      'When have you heard a whole cinema gasp, laugh or sniffle at once?',
    ],
    choice: [
      'Big laughs, a good cry or a proper fright: what do you want from a film, and which one last delivered?',
    ],
    daydream: ['If you could step into one film for a day, which would it be?'],
    opinion: ['What’s your firmest opinion about cinema snacks?'],
  },
};
