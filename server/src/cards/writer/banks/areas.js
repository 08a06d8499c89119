// An area is where a member would like to meet. They may not live there, or even know it well.
export const AREA_QUESTIONS = {
  ebisu: {
    shared: ['We both picked Ebisu for a date. What would make it a perfect evening there?'],
    contrast: ['You picked Ebisu and I picked somewhere else. What’s your best case for it?'],
    recommendation: [
      'Ebisu has more good restaurants than we have evenings. How do you go about choosing one?',
    ],
    choice: [
      'In Ebisu, the lights of Garden Place or the din of the Yokocho: which is more your evening, and why?',
    ],
    daydream: [
      'You picked Ebisu, which is named after a beer. Which food or drink would you name a town after?',
    ],
    memory: [
      'You picked Ebisu, which shares its name with a god of luck. What’s been your luckiest restaurant find?',
    ],
  },
  shibuya: {
    shared: ['We both picked Shibuya. In the crowd around Hachiko, how would I spot you?'],
    contrast: ['You picked Shibuya and I picked somewhere else. What makes it worth the crowds?'],
    recommendation: ['If we met in Shibuya, where would you go to hear each other talk?'],
    choice: [
      'Shibuya from a rooftop or from a tiny back-street counter: which is the better date, and why?',
    ],
    daydream: [
      'If the big screens in Shibuya were yours while we waited to cross, what would you put on?',
    ],
    memory: [
      'You picked Shibuya, where plans tend to change. What’s the best unplanned evening you’ve had?',
    ],
  },
  shinjuku: {
    shared: ['We both picked Shinjuku. Supposing we find the same exit, where to first?'],
    contrast: [
      'You picked Shinjuku and I picked somewhere else. What makes it worth braving the station?',
    ],
    recommendation: ['With an hour to spare in Shinjuku before dinner, how should we spend it?'],
    choice: [
      'Shinjuku has a huge, calm garden and tiny, smoky alleys. Which is more your date, and why?',
    ],
    daydream: ['If we raided a Shinjuku food hall for a picnic, what would you put in the basket?'],
    memory: [
      'You picked Shinjuku, exits and all. What’s the most lost you’ve been on the way to dinner?',
    ],
  },
  ginza: {
    shared: ['We both picked Ginza. Which shop window would make us late for dinner?'],
    contrast: ['You picked Ginza and I picked somewhere else. What would you show me there first?'],
    recommendation: [
      'You picked Ginza. What’s your favourite way to feel fancy for next to nothing?',
    ],
    choice: [
      'In Ginza, dressing up for dinner or hiding in an old coffee house: which appeals more, and why?',
    ],
    daydream: [
      'If you had five minutes and a free basket in a Ginza food hall, what would you grab?',
    ],
  },
  marunouchi: {
    shared: ['We both picked Marunouchi. What would turn dinner there into a really good evening?'],
    contrast: ['You picked Marunouchi and I picked somewhere else. What’s its charm for you?'],
    recommendation: [
      'Marunouchi has all of Tokyo Station’s sweet shops next door. What should I turn up with?',
    ],
    choice: [
      'After dinner in Marunouchi, the palace moat or the lit-up station: which way do we stroll, and why?',
    ],
    daydream: [
      'If we met in Marunouchi and took a bullet train to dinner instead, where would we eat?',
    ],
  },
  omotesando: {
    shared: ['We both picked Omotesando. What would you hope to stumble on in its back streets?'],
    contrast: ['You picked Omotesando and I picked somewhere else. How would you sell it to me?'],
    opinion: ['You picked Omotesando, which loves a queue. What food would you wait an hour for?'],
    choice: [
      'From a terrace in Omotesando, would you be watching the outfits, the buildings or the dogs, and why?',
    ],
    daydream: [
      'If we had ten minutes in Omotesando to find each other a tiny present, what would you hope for?',
    ],
  },
  nakameguro: {
    shared: [
      'We both picked Nakameguro. What should we be eating or sipping as we walk along the river?',
    ],
    contrast: [
      'You picked Nakameguro and I picked somewhere else. What would make me fall for it?',
    ],
    opinion: [
      'Everyone loves Nakameguro in blossom time. What’s your case for the other fifty weeks?',
    ],
    choice: [
      'In Nakameguro, a table by the river or one tucked under the tracks: which would you take, and why?',
    ],
    daydream: [
      'You picked Nakameguro. If one of its tiny riverside shops were yours, what would it sell?',
    ],
  },
  roppongi: {
    shared: [
      'We both picked Roppongi. What should we do before dinner, to have something to argue about?',
    ],
    contrast: [
      'You picked Roppongi and I picked somewhere else. Which side of it should I get to know?',
    ],
    memory: [
      'You picked Roppongi, which is good at views. What’s the best one you’ve ever had with a meal?',
    ],
    choice: [
      'In Roppongi, art before dinner or a night view after it: which would you choose, and why?',
    ],
    daydream: ['If we met under the giant spider in Roppongi, where would you lead the escape to?'],
  },
  kagurazaka: {
    shared: [
      'We both picked Kagurazaka. What would you hope to find at the end of one of its stone lanes?',
    ],
    contrast: ['You picked Kagurazaka and I picked somewhere else. What makes it worth the hill?'],
    memory: [
      'You picked Kagurazaka, land of hidden doors. What’s the best-hidden place you’ve ever eaten in?',
    ],
    choice: [
      'Kagurazaka is part old Tokyo, part little Paris. Which half should we start with, and why?',
    ],
    daydream: ['If we snacked our way up the slope in Kagurazaka, what would you stop for first?'],
  },
  ikebukuro: {
    shared: [
      'We both picked Ikebukuro. What’s the most fun we could have there in the hour before dinner?',
    ],
    contrast: ['You picked Ikebukuro and I picked somewhere else. What have I been overlooking?'],
    opinion: ['You picked Ikebukuro, a serious ramen town. What goes into your perfect bowl?'],
    choice: [
      'In Ikebukuro, rooftop penguins or the planetarium: which should come before dinner, and why?',
    ],
    daydream: [
      'If an Ikebukuro arcade game decided who picks dessert, what would you challenge me to?',
    ],
  },
  ueno: {
    shared: [
      'We both picked Ueno. With a whole afternoon there before dinner, where would you start?',
    ],
    contrast: ['You picked Ueno and I picked somewhere else. What’s the first stop on your tour?'],
    opinion: ['You picked Ueno. Which animal at the zoo would be worth being late to dinner for?'],
    choice: [
      'In Ueno, a swan boat on the pond or snacks in Ameyoko: which is more your date, and why?',
    ],
    daydream: ['If we had a picnic in Ueno Park, what could I count on you to bring?'],
  },
  kichijoji: {
    shared: ['We both picked Kichijoji. How would you spend a slow afternoon there?'],
    contrast: ['You picked Kichijoji and I picked somewhere else. What do you love about it?'],
    recommendation: ['What should we pick up in Kichijoji to eat on a bench in Inokashira Park?'],
    choice: [
      'In Kichijoji, a boat on the pond or a squeeze into Harmonica Yokocho: which first, and why?',
    ],
    daydream: [
      'If we went poking round Kichijoji’s little shops, which kind would I have to drag you out of?',
    ],
  },
};
