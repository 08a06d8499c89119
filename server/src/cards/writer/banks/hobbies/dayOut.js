import { asksFavourite } from './asksFavourite.js';

export const DAY_OUT_QUESTIONS = {
  hiking: {
    shared: [
      asksFavourite('We both picked hiking. Which trail would you happily do twice?'),
      'Two hikers, then. What’s the best thing you’ve ever eaten at the top of a hill?',
      'We both like a hike. Which view made you forgive the climb?',
      'You picked hiking too! How do you reward yourself once the boots are off?',
    ],
    contrast: ['You picked hiking and I didn’t. Which trail would win me over?'],
    recommendation: ['Which hike gives the most view for the least suffering?'],
    memory: [
      'When did a “short, easy hike” turn out to be neither?',
      'What’s the most unexpected thing you’ve come across on a trail?',
    ],
    choice: ['A summit, a waterfall or a noodle shop: how does your ideal hike end?'],
    daydream: ['If you could wake up at the foot of any mountain tomorrow, where would you be?'],
    opinion: ['What deserves a place in a hiking bag despite being completely unnecessary?'],
  },
  museums: {
    shared: [
      'We both picked museums. If you could take one exhibit home, no questions asked, what would it be?',
      asksFavourite('Two museum people, then. Which one would you happily be locked in overnight?'),
      'We both like a museum. What’s the last thing that stopped you in your tracks in one?',
      'You picked museums too! How do you get round one: every label, or straight to the good bits?',
    ],
    contrast: [
      'You picked museums and I didn’t. What would you show me if we only had ten minutes?',
    ],
    recommendation: ['Which small museum deserves a much longer queue?'],
    memory: [
      'What’s the oddest thing you’ve seen in a glass case at a museum?',
      'Which exhibition did you expect nothing from and end up loving?',
    ],
    choice: [
      'Paintings, dinosaurs or old machines: in which wing of a museum would I lose you, and for how long?',
    ],
    daydream: ['If you opened a one-room museum, what would it be devoted to?'],
    opinion: ['What can you never resist in a museum shop?'],
  },
  markets: {
    shared: [
      asksFavourite('We both picked flea markets. What’s your proudest find?'),
      'We both like a flea market. At which kind of stall would I lose you?',
      'Two flea market people, then. What did you leave on a stall and still think about?',
      'You picked flea markets too! With ¥1,000 and ten minutes, what would you hunt for?',
    ],
    contrast: ['You picked flea markets and I didn’t. How do I tell the treasure from the junk?'],
    recommendation: ['Which flea market is worth setting an alarm for?'],
    memory: [
      'What’s the strangest thing you’ve seen someone try to sell at a flea market?',
      asksFavourite('Which flea market find would you most like to know the life story of?'),
    ],
    choice: [
      'Records, crockery or old postcards: which market box do you dig through, and what are you hoping for?',
    ],
    daydream: ['If you ran a flea market stall for a day, what would be on the table?'],
    opinion: ['What’s always better second-hand than new?'],
  },
  hot_springs: {
    shared: [
      asksFavourite('We both picked hot springs. Which one was the hardest to climb out of?'),
      'We both like a hot spring. What’s the perfect thing to eat or drink straight afterwards?',
      'Two votes for hot springs. What’s the best view you’ve had from the water?',
      'You picked hot springs too! Where would you send a friend who’s had a very long week?',
    ],
    contrast: ['You picked hot springs and I didn’t. Which one would show me what I’m missing?'],
    recommendation: ['Which hot spring town would be worth the trip even without the baths?'],
    memory: [
      'What’s the longest journey you’ve made for the sake of a really good hot spring?',
      'What’s the best meal you’ve had on a hot spring trip?',
    ],
    choice: ['Snow, autumn leaves or the open sea: what’s the view from your perfect hot spring?'],
    daydream: ['If you ran a tiny hot spring inn, what would guests rave about?'],
    opinion: ['Where does your mind wander after ten minutes in a hot spring?'],
  },
  seaside: {
    shared: [
      asksFavourite('We both picked the seaside. Which bit of coast would you never get tired of?'),
      'We both like the seaside. What’s the first thing you do when you get there?',
      'Two votes for the seaside. What tastes better there than anywhere else?',
      'You picked the seaside too! Where did you see your best sunset over the water?',
    ],
    contrast: ['You picked the seaside and I didn’t. Which beach would bring me round?'],
    recommendation: ['Which seaside town deserves more fuss than it gets?'],
    memory: [
      'What’s your earliest memory of the sea?',
      'What’s the best thing you’ve ever found on a beach?',
    ],
    choice: [
      'The seaside in high summer or empty in winter: which is more you, and what are you doing there?',
    ],
    daydream: ['If someone lent you a hut by the sea for a week, how would you fill the days?'],
    opinion: ['How should a perfect day at the seaside end?'],
  },
  cafes: {
    shared: [
      'We both picked cafés. What makes you decide to stay for a second cup?',
      'We both like a café. Which cake or pastry do you still think about?',
      'Two café people, then. If you opened your own, what would it be known for?',
      'You picked cafés too! What do you order to find out if a new one is any good?',
    ],
    contrast: ['You picked cafés and I didn’t. Which one would convince me it’s a whole day out?'],
    recommendation: ['Which town or city has the best cafés you’ve come across?'],
    memory: [
      'What’s the best thing you’ve overheard in a café?',
      'Where’s the unlikeliest place you’ve stumbled on a lovely café?',
    ],
    choice: [
      'Velvet seats and old jazz, or bright windows and perfect coffee: what does your kind of café look like?',
    ],
    daydream: [asksFavourite('If a café named an order after you, what would arrive?')],
    opinion: ['Rain outside, a window seat in a café, two free hours. How do you spend them?'],
  },
};
