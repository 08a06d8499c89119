// Just enough English to place a typed answer. A word that is missing here costs little: the
// answer keeps its capital and goes where any grammar fits.

const words = (list) => new Set(list.trim().split(/\s+/));

export const DETERMINERS = words('a an the my that those');

/** Left in lower case inside a title. */
export const MINOR_WORDS = words('a an the and of in on to for at by with');

/** Words that start an answer but neither a name nor a noun. */
export const OPENERS = words(`
  when whenever to if after anything anywhere anyone everything something somewhere whatever just
  all both been id im nothing why maybe probably definitely honestly either there it it’s its we you`);

export const VERBS = words(`
  learn go see try visit make write build take get be become do have eat bake grow meet keep spend
  sing speak explore adopt own give join publish attend buy find stay perform compose`);

/** Verbs only when an object follows: "ride a camel", but not "dance classes". */
export const NOUN_OR_VERB = words(`
  ride climb run walk swim dance cook fly sail surf ski dive travel sleep live play drive cycle hike
  camp paint start open watch cross finish work brew jump`);

export const NOT_GERUNDS = words(`
  beijing nanjing chongqing kunming peking darjeeling wyoming viking notting boeing sterling
  anything something everything nothing during`);

/** Nouns, and words that lead up to one. */
export const EVERYDAY_WORDS = words(`
  two three four five six seven eight nine ten first last other old new good bad big small tiny
  little long short hot cold iced fresh warm quiet slow early late free real proper strong thick
  spicy sweet fried roast grilled homemade handmade vintage antique wooden wild empty rainy happy
  black white green blue red dark flat deep northern indoor outdoor stand-up solo silly
  morning afternoon evening night sunrise sunset winter summer autumn spring rain snow ice sky cloud
  sea ocean beach river lake mountain rock forest tree flower cherry street city building shadow
  light window door people friend family kid children team colleague customer client student
  dog cat bird horse whale shark octopus otter wombat penguin cow bee butterfly crow pigeon sloth
  breakfast brunch lunch lunchtime dinner snack coffee tea beer wine water milk juice soda latte
  espresso cappuccino matcha hojicha cocoa chai cake cheesecake chocolate cookie biscuit brownie
  muffin scone pie tart pancake waffle pudding croissant bagel bread sourdough focaccia toast cheese
  egg rice noodle pasta pizza risotto lasagne carbonara curry soup stew salad sandwich steak chicken
  pork beef fish sushi ramen soba udon gyoza dumpling tofu miso tempura karaage omurice nikujaga
  apple banana lemon melon strawberry carrot tomato cinnamon honey basil mint rosemary herb cactus
  fern monstera orchid sunflower tulip hydrangea succulent lavender bonsai moss
  bath shower nap sauna massage onsen music piano guitar violin cello drum jazz tango salsa ballet
  taiko karaoke pottery calligraphy ikebana kintsugi archery yoga pilates scuba tennis golf judo kendo
  karate sumo rugby football baseball basketball volleyball cricket hockey
  improv meditation photography film book train road payday downward warrior child’s`);

/** Too small to be heard as an echo. */
export const UNNOTICED = words(`
  a an the and or but so of to in on at by for from with as into up out off over about i i’m i’d
  i’ll i’ve me my you your we it it’s its that this is are be been was has have do can will would
  not no one what there there’s them than when where all any`);
