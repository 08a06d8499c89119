// These ask about the value behind the attitude, in or out of work: a date is not an interview.
export const WORK_QUESTIONS = {
  craft: {
    shared: [
      'We both like getting really good at things. What’s the most useless skill you’ve perfected?',
      'We both care about doing things properly. What are you happy to stay terrible at?',
      'We both like mastering things. Which tiny detail do you fuss over that nobody else notices?',
    ],
    recommendation: [
      'You care about craft. What’s something you own that’s just beautifully made?',
      'As someone who likes mastering things, which small skill would you tell everyone to learn?',
    ],
    memory: [
      'You like getting really good at things. What did you practise endlessly as a child?',
      'You like getting good at things. When did something finally click after ages of not clicking?',
      'Who first made you want to be really good at something?',
      'Getting good at something starts with being bad at it. What’s your favourite beginner’s blunder?',
    ],
    choice: [
      'You care about craft. Would you rather impress one expert or delight a thousand strangers, and why?',
      'Which part of getting good at something do you like more, the early leaps or the last polish, and why?',
    ],
    daydream: [
      'You like mastering things. If you could be anyone’s apprentice for a year, whose door would you knock on?',
      'If you had a spare lifetime to get really good at one more thing, what would you spend it on?',
    ],
    opinion: [
      'You care about craft. Who is so good at what they do that you could watch them for hours?',
      'You like doing things well. What’s a compliment on your work that you’ve never forgotten?',
    ],
  },
  purpose: {
    shared: [
      'We both like being useful to someone. What’s a thank-you that has stayed with you?',
      'We both like to be of use. What do your friends always come to you for?',
      'We both want our work to help someone. Who once helped you more than they realise?',
    ],
    recommendation: [
      'You like being useful. What’s the handiest tip anyone ever passed on to you?',
      'As someone who likes to help, what’s your surest way to rescue a friend’s bad day?',
    ],
    memory: [
      'You like being useful. What’s the oddest favour you’ve ever said yes to?',
      'Helping people matters to you. What’s the kindest thing a stranger has done for you?',
      'You like being of use to people. Who do you think you got that from?',
      'You like to help. When did something tiny you did turn out to make someone’s day?',
    ],
    choice: [
      'You like being useful. In a friend’s crisis, do you bring a plan, an ear or snacks, and why?',
      'Would you rather help someone in secret or get to see their face, and why?',
    ],
    daydream: [
      'You like being useful. If you could rid the world of one small annoyance, what would go?',
      'If you could spend a year being useful anywhere at all, where would you turn up?',
    ],
    opinion: [
      'You care about work that helps. Whose everyday job deserves a round of applause?',
      'You like doing things for other people. What’s a small thing you love having done for you?',
    ],
  },
  team: {
    shared: [
      'We both think the people make the job. What makes you like someone within five minutes?',
      'We both said work is about the people. How did you meet a friend you never expected to make?',
      'We both care who we work with. What role do you always end up playing in a group?',
    ],
    recommendation: [
      'For you, work is about the people. What’s your best trick for making a newcomer feel at ease?',
      'As someone who values a good team, which snack would you bring to save its morale?',
    ],
    memory: [
      'For you, the people make the job. What’s a small disaster that turned into a running joke?',
      'What’s the best team you’ve ever been part of, school clubs included?',
      'You care who you work with. What’s the nicest thing a teammate has done for you?',
      'Work is about the people for you. Which phrase or habit have you caught from one of them?',
    ],
    choice: [
      'You like a good team. Would you rather plan its surprise party or be the one surprised, and why?',
      'Your team has room for one more: the funny one, the calm one or the genius. Who gets in, and why?',
    ],
    daydream: [
      'You like a good team. If yours were pulling off a film-style heist, what would your job be?',
      'If you could have any fictional character as a teammate, who would you want beside you?',
    ],
    opinion: [
      'For you, the people make the job. Which dull task turns into fun with the right company?',
      'You care about the people around you. Which quality in a person is badly underrated?',
    ],
  },
  challenge: {
    shared: [
      'We both like taking on something new. What did you say yes to before you had any idea how?',
      'We both like a new challenge. What’s the last thing you did for the first time?',
      'We both get a kick out of new things. If you could try any job for a week, what would it be?',
    ],
    recommendation: [
      'You like taking on new things. What should everyone try at least once?',
      'As someone who likes a challenge, what’s your trick for the nervous minute before you start?',
    ],
    memory: [
      'You like a new challenge. Which “how hard can it be?” turned out to be very hard indeed?',
      'You like taking on new things. What was your most ambitious plan as a child?',
      'You like trying new things. Which one surprised the people who know you best?',
      'Of all the new things you’ve taken on, which are you gladdest you didn’t talk yourself out of?',
    ],
    choice: [
      'Faced with something new, do you read the instructions or press all the buttons, and how does it go?',
      'You like a challenge. A month at sea, in space or at the South Pole: which would you take, and why?',
    ],
    daydream: [
      'You like a challenge. If you had to go for a world record, which would give you the best chance?',
      'If a free year came with orders to do something completely new, what would you do with it?',
    ],
    opinion: [
      'You like taking on new things. What are you glad you tried once and need never do again?',
      'You like a new challenge. Whose nerve do you most admire?',
    ],
  },
  balance: {
    shared: [
      'We both like to work well, then live well. Which small luxury is worth it every time?',
      'We both leave room for life after work. What would you do with a surprise day off?',
      'We both think there’s more to life than work. What’s the best ordinary day you’ve had lately?',
    ],
    recommendation: [
      'You make time for living well. Which small pleasure do too many people miss out on?',
      'As someone who leaves room for life, what’s your best trick for making a weekend feel longer?',
    ],
    memory: [
      'You like to work well, then live well. Which day off would you happily have all over again?',
      'Living well matters to you. Who showed you how it’s done?',
      'You keep room for life outside work. When did you last lose all track of time?',
      'What’s the best way you’ve ever celebrated getting a job done?',
    ],
    choice: [
      'You value your time off. A month away or a year of long weekends: which would you take, and why?',
      'When the work is done, is living well a full diary or an empty one for you, and why?',
    ],
    daydream: [
      'You take time off seriously. If you could invent a public holiday, how would we all spend it?',
      'If every day had an extra hour that work couldn’t touch, what would you do with yours?',
    ],
    opinion: [
      'You believe in living well. What do you refuse to rush?',
      'You like to finish work and get on with living. At what moment does a holiday really begin?',
    ],
  },
};
