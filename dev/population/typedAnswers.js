import { HOBBY_GROUPS } from '../../server/src/profiles/choices.js';

// Written as people type on a phone: uneven capitals, the odd full stop, emoji and Japanese.
const FAVOURITES = {
  hiking: 'Mount Takao in autumn|Kamikochi|the Kumano Kodo|Yakushima|Oze, in June|高尾山',
  museums: 'The Nezu Museum|Ghibli Museum|the Hakone Open-Air Museum|Teshima Art Museum|Miraikan',
  markets:
    'A brass desk lamp|a 1970s film camera|Six odd teacups|An old map of Tokyo|my denim jacket',
  hot_springs: 'Kusatsu in the snow|Nyuto Onsen|Kinosaki|Beppu|Anywhere with an outdoor bath',
  seaside: 'Hayama at sunset|Shimoda|Enoshima in winter|Miyakojima 🌊|the Izu coast|Onomichi',
  cafes: 'A flat white and cheesecake|Melon soda float|hojicha latte|Thick toast and black coffee',
  running: 'A second breakfast|Cold beer 🍺|a very long bath|Ramen.|Pancakes|lying on the floor',
  yoga: "The one where you lie down|Pigeon|tree pose|Child's pose|Crow, on a good day",
  cycling: 'The Shimanami Kaido|A lap of Lake Biwa|Biei in summer|the Noto coast|Awaji Island',
  swimming: 'A river in Shikoku|Zamami|a cenote in Mexico|Lake Motosu|The Ogasawara Islands',
  dancing: 'Plastic Love|September|Dancing On My Own|Anything by Daft Punk|"Hey Ya!"|Superstition',
  walking: "The Philosopher's Path|Magome to Tsumago|Kyoto at dawn|Lisbon, completely lost",
  novels:
    'Piranesi|Convenience Store Woman|The Remains of the Day|Pachinko|『キッチン』|Kafka on the Shore',
  cooking: "Gyoza from scratch|Nikujaga|a slow ragù|Mapo tofu|My grandmother's curry|risotto",
  board_games: 'Carcassonne|Catan|Wingspan|Codenames|Ticket to Ride|Azul|Shogi',
  video_games: 'Stardew Valley|Breath of the Wild|Mario Kart|Outer Wilds|Tetris|Final Fantasy X',
  albums: 'Kind of Blue|Rumours|In Rainbows|A Long Vacation|Blue by Joni Mitchell|Discovery',
  series: 'Midnight Diner|The Bear|Fleabag|Slow Horses|孤独のグルメ|Only Murders in the Building',
  live_music: 'Sakanaction|Hikaru Utada|Radiohead at Summer Sonic|YOASOBI|Khruangbin|Hiromi',
  theatre: 'Twelfth Night|Les Misérables|Hadestown|Into the Woods|The Cherry Orchard|Mamma Mia!',
  live_sport: 'The Yakult Swallows|Sumo|FC Tokyo|rugby|the Hanshin Tigers|Volleyball',
  comedy: 'Sandwichman|James Acaster|Tokyo 03|Atsuko Okatsuka|Flight of the Conchords',
  train_trips:
    'The Enoden to Kamakura|the night train to Izumo|The Tadami Line in winter|Oslo to Bergen',
  cinema: 'Tampopo|Perfect Days|Spirited Away|Paddington 2|Before Sunrise|In the Mood for Love',
  photography: "Old shop signs|Other people's dogs|rainy streets at night|Cats 🐈|Vending machines",
  pottery: 'A lopsided blue mug|my first rice bowl|A Mashiko teapot|a tiny vase for one flower',
  baking: 'Cinnamon buns|Basque cheesecake|banana bread|Focaccia|Lemon tart|Shokupan',
  languages: 'Komorebi|sobremesa|"Tsundoku"|Pamplemousse|Kerfuffle|Fernweh',
  plants: 'A stubborn lemon tree|my monstera|Basil|Hydrangeas|an olive tree called Oliver',
  trivia:
    'Octopuses have three hearts|Sharks are older than trees.|bananas are berries|Wombat poo is cube-shaped',
};

const WORK_HIGHLIGHTS = `The moment a problem gives in|The first coffee|Lunch|Crossing off the last task
  |when a customer comes back to say thanks|The quiet hour before everyone arrives|the walk home
  |Seeing someone finally get it|A meeting that ends early|closing all my tabs|Lunch with the team
  |When it finally works|Fixing something nobody else could|The 3pm snack run|Sketching new ideas
  |When a plan comes together.|an empty inbox|Teaching the new people|I like it when it gets busy
  |Getting lost in a hard problem|chatting with regulars|Coffee ☕|Finishing something|お昼休み
  |That first sip of tea|Bad jokes with colleagues|Going home!|Learning something by accident`;

const WISHES = `Sea kayaking|Paragliding|Seeing the northern lights|a night in a lighthouse|Surfing
  |Learning the cello|Making soba by hand|Scuba diving 🤿|A hot-air balloon ride|glassblowing
  |Kintsugi|I want to see Iceland in winter.|Taiko drumming|Keeping bees|to sleep under the stars
  |A road trip round Hokkaido|Horse riding on a beach|SKYDIVING!!|Archery|ice fishing|Bouldering
  |Learn to sail|Writing a picture book|Tango in Buenos Aires|Dog sledding|The flying trapeze|茶道
  |Go camping in the snow|Brewing my own beer|A proper tea ceremony|whale watching|Curling`;

const NON_ANSWERS = 'idk|n/a|-|Not sure|特になし';
const NON_ANSWER_SHARE = 0.04;

/** Adds `favouriteOf` and three lifelike typed answers to a member's nine choices. */
export function withTypedAnswers(answers, random) {
  const oneOf = (list) => list[Math.floor(random() * list.length)];
  const type = (list) => oneOf((random() < NON_ANSWER_SHARE ? NON_ANSWERS : list).split(/\s*\|/));
  const favouriteOf = answers[oneOf(Object.keys(HOBBY_GROUPS))];
  return {
    ...answers,
    favouriteOf,
    favourite: type(FAVOURITES[favouriteOf]),
    workHighlight: type(WORK_HIGHLIGHTS),
    wish: type(WISHES),
  };
}
