export const CUISINE_QUESTIONS = {
  italian: {
    shared: [
      'We both picked Italian. What should we order to share, and what are you keeping to yourself?',
      'We both like Italian food. Which pasta would you stay loyal to for life?',
    ],
    contrast: ['You picked Italian and I didn’t, so I’d let you order. What are we having?'],
    recommendation: ['Which dish tells you straight away that an Italian place is a good one?'],
    memory: [
      'Where did you have the plate of pasta that all others have to live up to?',
      'What’s the best pizza you’ve ever eaten, and what made it so good?',
    ],
    choice: ['Tiramisu, gelato or just more pasta: how should a great Italian dinner end?'],
    daydream: [
      'If dinner could be anywhere in Italy tonight, where would we be and what’s on the table?',
      'If a pizza were named after you, what would be on it?',
    ],
    opinion: ['Which of your food opinions would most upset an Italian grandmother?'],
  },
  sushi: {
    shared: [
      'We both picked sushi. Which piece do you start with, and which do you save for last?',
      'We both like sushi. What should we order two of, to avoid an argument?',
    ],
    contrast: ['Sushi is your pick rather than mine, so you choose. Which piece do I have to try?'],
    recommendation: ['What’s the most underrated thing on a sushi menu?'],
    memory: [
      'Where did you have sushi so good that the conversation stopped?',
      'Which sushi did you have to grow into, and what changed your mind?',
    ],
    choice: ['Sushi at a hushed counter or off the conveyor belt: where have you had more fun?'],
    daydream: [
      'If the sushi chef said “last three pieces, anything you like”, what would you ask for?',
      'If we could take a train anywhere for a sushi lunch, where would we get off?',
    ],
    opinion: ['Which sushi order of yours would make a purist sigh?'],
  },
  izakaya: {
    shared: [
      'We both picked izakaya. What are the first three things we’re ordering?',
      'We both like an izakaya. Which dish should I not expect you to share?',
    ],
    contrast: [
      'You picked izakaya and I didn’t, so the menu’s yours. What’s about to cover our table?',
    ],
    recommendation: ['Which izakaya dish does everyone overlook until you order it?'],
    memory: [
      'What’s the best thing you’ve ordered at an izakaya without quite knowing what it was?',
      'What made your best ever izakaya evening so good?',
    ],
    choice: ['Six stools and a counter, or a big happy din: what’s your perfect izakaya like?'],
    daydream: [
      'If you ran a little izakaya, what would the house special be?',
      'If it’s last orders at the izakaya and nobody wants to leave, what do you ask for?',
    ],
    opinion: ['How can you tell from the doorway that an izakaya is going to be good?'],
  },
  french: {
    shared: [
      'We both picked French. Which dish makes you stop reading the rest of the menu?',
      'We both like French food. Which dessert should arrive with two spoons?',
    ],
    contrast: [
      'French is your pick rather than mine. Which dish would you push across the table for me to try?',
    ],
    recommendation: ['What’s the finest thing the French ever did with butter?'],
    memory: ['Which French meal can you still remember bite by bite?'],
    choice: [
      'Cheese or dessert to end a French dinner: which side are you on, and what’s your case?',
    ],
    daydream: ['If you had one day in France just for eating, how would it go?'],
    opinion: ['Which French dish is worth the risk of pronouncing it?'],
  },
  yakiniku: {
    shared: [
      'We both picked yakiniku. What’s going on the grill first?',
      'We both like yakiniku. Who should be trusted with the tongs, and on what evidence?',
    ],
    contrast: [
      'You picked yakiniku and I didn’t, so you get the tongs. What are you grilling me first?',
    ],
    recommendation: ['What’s the best thing to order at yakiniku that isn’t meat?'],
    memory: ['What’s the flimsiest excuse you’ve found to celebrate with yakiniku?'],
    choice: [
      'Salt and lemon, sauce and rice, or a lettuce wrap: how do you build the perfect bite of yakiniku?',
    ],
    daydream: ['If there were room for just one more plate at yakiniku, what would you call for?'],
    opinion: ['What’s the one rule I should know before sharing a yakiniku grill with you?'],
  },
  chinese: {
    shared: [
      'We both picked Chinese. Which dish would you keep turning the table back to?',
      'We both like Chinese food. What’s a fair way to settle who gets the last dumpling?',
    ],
    contrast: [
      'Chinese is your pick rather than mine. What should I have been ordering all this time?',
    ],
    recommendation: ['Which Chinese dish do you wish more people would try?'],
    memory: ['Where did you meet the best dumpling of your life?'],
    choice: [
      'A long dim sum lunch or a fiery Sichuan dinner: which are we booking, and what arrives first?',
    ],
    daydream: ['If you were ordering a Chinese feast for two, what would have to be on the table?'],
    opinion: ['Which Chinese dish can put a whole bad day right?'],
  },
  korean: {
    shared: [
      'We both picked Korean. What should be bubbling or sizzling in the middle of our table?',
      'We both like Korean food. Which little side dish will you be asking for more of?',
    ],
    contrast: [
      'You picked Korean and I didn’t, but I’ll come hungry. Which dish should I fall for first?',
    ],
    recommendation: ['What’s the best Korean dish for a cold, wet evening?'],
    memory: ['Which dish first got you hooked on Korean food?'],
    choice: [
      'Korean barbecue, fried chicken or a bubbling stew: which are we sharing, and what’s on the side?',
    ],
    daydream: ['If you landed in Seoul hungry, what would you eat first?'],
    opinion: ['Which Korean dish is worth ruining a white shirt for?'],
  },
  thai: {
    shared: [
      'We both picked Thai. Which dish do you order every time, despite meaning to branch out?',
      'We both like Thai food. When they ask how spicy, what are we telling them?',
    ],
    contrast: [
      'You picked Thai and I didn’t, so you’re the guide. What are we ordering, and how brave must I be?',
    ],
    recommendation: ['What would you order for someone who has never got past pad thai?'],
    memory: ['When did a Thai dish turn out far hotter than you’d bargained for?'],
    choice: [
      'Thai curry in green, red or massaman: which has your heart, and what has to come with it?',
    ],
    daydream: ['If we were let loose in a Thai night market, which stall would you head for?'],
    opinion: ['As a fan of Thai food, where do you stand in the great coriander debate?'],
  },
  indian: {
    shared: [
      'We both picked Indian. If we get two curries to share, which one is your nomination?',
      'We both like Indian food. What do you always order too much of, with no regrets?',
    ],
    contrast: [
      'Indian is your pick rather than mine. What would you order to make me wish I’d thought of it?',
    ],
    recommendation: ['What’s the best thing on an Indian menu that isn’t a curry?'],
    memory: ['Where did you have the Indian meal that you still think about?'],
    choice: [
      'A naan bigger than the table or a heap of biryani: what does your ideal Indian feast look like?',
    ],
    daydream: ['If an Indian chef offered you the secret of one dish, which would you ask for?'],
    opinion: ['How hot do you like an Indian curry, and how did you find your limit?'],
  },
  spanish: {
    shared: [
      'We both picked Spanish. Which three tapas are we starting with?',
      'We both like Spanish food. Which plate would we end up ordering a second time?',
    ],
    contrast: ['You picked Spanish and I didn’t, so lead on. Which little plates are we getting?'],
    recommendation: ['Which Spanish dish deserves to be as famous as paella?'],
    memory: ['What was the meal that made you fall for Spanish food?'],
    choice: [
      'A table full of tapas or one enormous paella: which are we having, and which bit is yours?',
    ],
    daydream: ['If you could have a three-hour lunch anywhere in Spain, where would the table be?'],
    opinion: ['Which Spanish dish most deserves to be mopped up with bread?'],
  },
};
