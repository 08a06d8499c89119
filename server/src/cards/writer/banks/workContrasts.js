/** For two different attitudes to work: by the recipient's, then by the sender's. */
export const WORK_CONTRASTS = {
  craft: {
    purpose:
      'I like being useful, you like getting really good. Which of your skills comes in handy most often?',
    team: 'For me work is the people, for you it’s the craft. Who have you most enjoyed learning from?',
    challenge:
      'I chase new things, you get really good at them. What has held your interest the longest?',
    balance:
      'I like to finish and go and live, you like to master things. What would you practise just for fun?',
  },
  purpose: {
    craft:
      'I like mastering things, you like being useful. When has a rough-and-ready fix of yours saved the day?',
    team: 'I work for the people beside me, you for the people it helps. Whose thanks meant the most?',
    challenge:
      'I like a new challenge, you like being useful. What have you learnt only because someone needed it?',
    balance:
      'I’m for living well after work, you’re for being useful. How do you spoil yourself for a change?',
  },
  team: {
    craft:
      'For me work is the craft, for you it’s the people. Who’s the best character you’ve met through it?',
    purpose:
      'I work for the people it helps, you for the people beside you. How do you cheer one of them up?',
    challenge:
      'I go for the new thing, you go for the people. What have you been talked into by good company?',
    balance:
      'I look forward to life after work, you to the people in it. When did work last feel like play?',
  },
  challenge: {
    craft:
      'I like mastering one thing, you like taking on new ones. What was your shortest-lived obsession?',
    purpose:
      'I like being useful, you like a new challenge. Which of your schemes could do with a sidekick?',
    team: 'I go for the people, you go for the new thing. What’s the best thing you’ve talked someone into?',
    balance: 'I like a good balance, you like a new challenge. What would you dare me to try?',
  },
  balance: {
    craft:
      'I like perfecting things, you know when to go and live. What would you tempt me away with?',
    purpose:
      'I like being useful, you like living well. What’s your favourite gloriously useless way to pass an hour?',
    team: 'I picked the people at work, you picked the life after it. What makes someone good day-off company?',
    challenge:
      'I chase the next challenge, you make room for living. How would you teach me to have a slow day?',
  },
};
