/** For when nothing personal is left to ask, by place on the card. */
export const GENERAL_QUESTIONS = {
  opener: {
    recommendation: [
      'What’s the best thing you’ve ever bought for under ¥1,000?',
      'What have you been recommending to everyone lately?',
    ],
    memory: [
      'What’s the last thing that made you laugh out loud on your own?',
      'What’s the most ridiculous thing you’ve ever won?',
      'Who is the most memorable animal you’ve met?',
    ],
    choice: [
      'A day a hundred years ago or a hundred years from now: which would you visit, and to see what?',
      'Flying slowly or breathing underwater: which would you take, and where would you go first?',
    ],
    daydream: [
      'If you could have one very minor superpower, what would it be?',
      'If a song played whenever you entered a room, which would you want?',
    ],
    opinion: [
      'Which trivial opinion will you defend to the very end?',
      'Which smell puts you in a good mood at once?',
    ],
  },
  story: {
    recommendation: [
      'Which piece of advice are you glad you ignored?',
      'Which little tradition of yours should more people take up?',
    ],
    memory: [
      'What did you want to be when you were seven?',
      'What’s the best coincidence that has ever happened to you?',
      'Which present showed that someone really knew you?',
    ],
    choice: [
      'One great day to relive or one future day to peek at: which day would you choose?',
      'Careful plans or happy accidents: which have served you better, and how?',
    ],
    daydream: [
      'If your ten-year-old self could see you now, what would impress them most?',
      'If your friends could tell just one story about you, which would they choose?',
    ],
    opinion: [
      'What have you completely changed your mind about?',
      'What do people never guess about you?',
    ],
  },
  table: {
    recommendation: [
      'Which convenience store snack deserves a Michelin star?',
      'Which odd food combination should I trust you on?',
    ],
    memory: [
      'Which taste takes you straight back to being small?',
      'What’s the best meal you’ve ever eaten outdoors?',
      'When did a meal go completely wrong and turn out wonderful?',
    ],
    choice: [
      'Side by side at a counter or face to face at a table: which do you like better, and why?',
      'A long lunch or a late dinner: which brings out the best in you, and why?',
    ],
    daydream: [
      'If you could have breakfast, lunch and dinner in three different countries, where would you go?',
      'If we skipped the small talk at dinner, what would you want to start with?',
    ],
    opinion: [
      'Which word on a menu gets you every time?',
      'Which subject could make you forget that your food is going cold?',
    ],
  },
};
