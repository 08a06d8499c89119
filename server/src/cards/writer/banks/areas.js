// An area is where a member would like to meet. They may not live there, or even know it well.
export const AREA_QUESTIONS = {
  ebisu: {
    shared: [
      'We both picked Ebisu. If we had starter, main and dessert in three places, what would each one be?',
    ],
    contrast: [
      'You picked Ebisu and I didn’t, but I can be bribed with food. What would you lure me there with?',
    ],
    recommendation: [
      'If we wandered round Ebisu hungry, what would make you stop and say “this one”?',
    ],
    choice: [
      'Ebisu does both candlelight and noisy little counters. Which are we choosing, and what’s on the table?',
    ],
    daydream: [
      'You picked Ebisu, which is named after a beer. Which food or drink would you name a town after?',
    ],
    memory: [
      'You picked Ebisu, which shares its name with a god of luck. What’s been your luckiest restaurant find?',
    ],
    opinion: [
      'Ebisu has a restaurant in a full-size French château. What occasion would we invent to justify it?',
    ],
  },
  shibuya: {
    shared: ['We both picked Shibuya. In the crowd around Hachiko, how would I spot you?'],
    contrast: [
      'Shibuya is your pick rather than mine, so I’d follow you. Where to, once we’re over the crossing?',
    ],
    recommendation: [
      'If we met in Shibuya an hour before dinner, what would you want to browse, see or snack on?',
    ],
    choice: [
      'Shibuya from a rooftop or a tiny back-street counter: where are we sitting, and what’s in your glass?',
    ],
    daydream: [
      'If the big screens in Shibuya were yours while we waited to cross, what would you put on?',
    ],
    memory: [
      'You picked Shibuya, where plans tend to change. What’s the best unplanned evening you’ve had?',
    ],
    opinion: [
      'If dinner in Shibuya somehow ended in karaoke, which song would you be talked into?',
    ],
  },
  shinjuku: {
    shared: ['We both picked Shinjuku. Supposing we find the same exit, where to first?'],
    contrast: [
      'You picked Shinjuku and I didn’t. Once I’ve found my way out of the station, what are we eating?',
    ],
    recommendation: [
      'Shinjuku has huge bookshops, arcades and a free view from the 45th floor. Where to before dinner?',
    ],
    choice: [
      'Shinjuku has a huge, calm garden and tiny, smoky alleys. How would you split a date between them?',
    ],
    daydream: ['If we raided a Shinjuku food hall for a picnic, what would you put in the basket?'],
    memory: [
      'You picked Shinjuku, exits and all. What’s the most lost you’ve been on the way to dinner?',
    ],
    opinion: [
      'Golden Gai in Shinjuku has a tiny bar for every obsession. What would the theme of yours be?',
    ],
  },
  ginza: {
    shared: ['We both picked Ginza. Which shop window would make us late for dinner?'],
    contrast: [
      'Ginza is your pick rather than mine, so you’re the guide. What would you show me first?',
    ],
    recommendation: [
      'You picked Ginza. What’s your favourite way to feel fancy for next to nothing?',
    ],
    choice: [
      'In Ginza, a dressed-up dinner or an old coffee house: where are we, and what are you ordering?',
    ],
    daydream: [
      'If you had five minutes and a free basket in a Ginza food hall, what would you grab?',
    ],
    opinion: [
      'Ginza has whole shops for pens, paper and perfect fruit. Which would you drag me into before dinner?',
    ],
  },
  marunouchi: {
    shared: [
      'We both picked Marunouchi. From a terrace on Naka-dori, what would you order while the world goes by?',
    ],
    contrast: [
      'You picked Marunouchi and I didn’t. At what hour or season would I see it at its loveliest?',
    ],
    recommendation: [
      'Marunouchi has all of Tokyo Station’s sweet shops next door. What should I turn up with?',
    ],
    choice: [
      'After dinner in Marunouchi, a stroll by the moat or a hunt for dessert: how do you like an evening to end?',
    ],
    daydream: [
      'If we met in Marunouchi and took a bullet train to dinner instead, where would we eat?',
    ],
    memory: [
      'You picked Marunouchi, where the bullet trains come in. What’s the tastiest souvenir you’ve brought back?',
    ],
  },
  omotesando: {
    shared: ['We both picked Omotesando. What would you hope to stumble on in its back streets?'],
    contrast: [
      'Omotesando is your pick rather than mine. What would you take me to see, or to eat, first?',
    ],
    opinion: ['You picked Omotesando, which loves a queue. What food would you wait an hour for?'],
    choice: [
      'From a terrace in Omotesando, what would you keep pointing out: the outfits, the buildings or the dogs?',
    ],
    daydream: [
      'If we had ten minutes in Omotesando to find each other a tiny present, what would you hope for?',
    ],
    recommendation: [
      'If we stopped in Omotesando for something sweet, what would you be hoping to see on the counter?',
    ],
  },
  nakameguro: {
    shared: [
      'We both picked Nakameguro. What should we be eating or sipping as we walk along the river?',
    ],
    contrast: [
      'You picked Nakameguro and I didn’t, but I’m curious. What would make me fall for it?',
    ],
    opinion: [
      'Everyone loves Nakameguro in blossom time. What’s your case for the other fifty weeks?',
    ],
    choice: [
      'In Nakameguro, coffee by the river or supper under the tracks: how does your ideal date go?',
    ],
    daydream: [
      'You picked Nakameguro. If one of its tiny riverside shops were yours, what would it sell?',
    ],
    memory: [
      'You picked Nakameguro, cherry trees and all. What’s the best thing you’ve eaten under the blossom?',
    ],
  },
  roppongi: {
    shared: [
      'We both picked Roppongi. What should we do before dinner, to have something to argue about?',
    ],
    contrast: ['Roppongi is your pick rather than mine. Which side of it would you show me?'],
    memory: [
      'You picked Roppongi, which is good at views. What’s the best one you’ve ever had with a meal?',
    ],
    choice: [
      'Old masters or baffling modern art: what should we see in Roppongi, to have plenty to say at dinner?',
    ],
    daydream: [
      'If we met under Roppongi’s giant spider with the whole evening ahead, what would you want to do first?',
    ],
    opinion: [
      'You picked Roppongi, which stays up late. What’s the best thing to eat at midnight?',
    ],
  },
  kagurazaka: {
    shared: [
      'We both picked Kagurazaka. What would you hope to find at the end of one of its stone lanes?',
    ],
    contrast: [
      'You picked Kagurazaka and I didn’t. Which treat would you promise to get me up the hill?',
    ],
    memory: [
      'You picked Kagurazaka, land of hidden doors. What’s the best-hidden place you’ve ever eaten in?',
    ],
    choice: [
      'Kagurazaka is part old Tokyo, part little Paris. Which treat would you want from each half?',
    ],
    daydream: ['If we snacked our way up the slope in Kagurazaka, what would you stop for first?'],
    opinion: ['If we found a crêperie in Kagurazaka, what would be folded into yours?'],
  },
  ikebukuro: {
    shared: [
      'We both picked Ikebukuro. What’s the most fun we could have there in the hour before dinner?',
    ],
    contrast: ['You picked Ikebukuro and I didn’t. What fun have I been missing?'],
    opinion: ['You picked Ikebukuro, a serious ramen town. What goes into your perfect bowl?'],
    choice: [
      'Before dinner in Ikebukuro, rooftop penguins or the planetarium: what would you be more excited about?',
    ],
    daydream: [
      'If an Ikebukuro arcade game decided who picks dessert, what would you challenge me to?',
    ],
    recommendation: [
      'Ikebukuro has a shop or café for every kind of fan. Which would you have to stop at?',
    ],
  },
  ueno: {
    shared: [
      'We both picked Ueno. With a whole afternoon there before dinner, where would you start?',
    ],
    contrast: [
      'Ueno is your pick rather than mine, so you’re the guide. What’s the first stop on the tour?',
    ],
    opinion: ['You picked Ueno. Which animal at the zoo would be worth being late to dinner for?'],
    choice: [
      'In Ueno, a swan boat on the pond or snacks in Ameyoko: how would you rather break the ice?',
    ],
    daydream: ['If we had a picnic in Ueno Park, what could I count on you to bring?'],
    recommendation: [
      'With ¥1,000 each to spend on snacks in Ueno’s market, what would you come back with?',
    ],
  },
  kichijoji: {
    shared: ['We both picked Kichijoji. How would you spend a slow afternoon there?'],
    contrast: [
      'You picked Kichijoji and I didn’t, but I’d make the trip. What do you love about it?',
    ],
    recommendation: ['What should we pick up in Kichijoji to eat on a bench in Inokashira Park?'],
    choice: [
      'If we took a boat out on the pond in Kichijoji, what would you be in charge of: oars, snacks or commentary?',
    ],
    daydream: [
      'If we went poking round Kichijoji’s little shops, which kind would I have to drag you out of?',
    ],
    opinion: [
      'People in Kichijoji queue down the street for a menchi-katsu. Which snack would you do that for?',
    ],
  },
};
