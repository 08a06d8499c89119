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
      'You like getting good at things. What could you teach me in five minutes across a table?',
    ],
    memory: [
      'You like getting really good at things. What did you practise endlessly as a child?',
      'You like getting good at things. Which everyday task have you turned into a fine art?',
      'You like getting really good at things. What’s the first thing you ever felt properly good at?',
      'You like getting really good at things. Which silly game or party trick have you taken far too seriously?',
    ],
    choice: [
      'You care about craft. A week beside a master chef, carpenter or pianist: whose secrets do you want?',
      'You like mastering things. Cooking, a sport or an instrument: where would you put 1,000 free hours?',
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
      'You like to help. What’s your surest way to rescue a friend’s bad day?',
    ],
    memory: [
      'You like being useful. What’s the oddest favour you’ve ever said yes to?',
      'Helping people matters to you. What’s the kindest thing a stranger has done for you?',
      'You like being of use to people. Who do you think you got that from?',
      'You like doing things for people. What’s the best present you’ve ever given?',
    ],
    choice: [
      'You like being useful. In a friend’s crisis, what do you turn up with: a plan, an ear or snacks?',
      'You like helping people. Flat-pack furniture, trip planning or pep talks: what should I call on you for?',
    ],
    daydream: [
      'You like being useful. If you could rid the world of one small annoyance, what would go?',
      'You like being useful. If we were stranded on an island, what would you turn out to be handy for?',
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
      'We both care who we work with. On a trip with friends, which job always ends up being yours?',
    ],
    recommendation: [
      'For you, work is about the people. What’s your best trick for making a newcomer feel at ease?',
      'You like a happy team. Which snack would you bring in to save a difficult day?',
    ],
    memory: [
      'For you, the people make the job. What’s a small disaster that turned into a running joke?',
      'What’s the best team you’ve ever been part of, school clubs included?',
      'You care who you work with. What’s the nicest thing a teammate has done for you?',
      'Work is about the people for you. Which phrase or habit have you caught from one of them?',
    ],
    choice: [
      'You like a good team. Quiz night, karaoke or sports day: where would you be its secret weapon?',
      'Every good team has a funny one, a calm one and one with a plan. Which are you, and what gives it away?',
    ],
    daydream: [
      'You like a good team. If yours were pulling off a film-style heist, what would your job be?',
      'If you could have any fictional character as a teammate, who would you want beside you?',
    ],
    opinion: [
      'For you, the people make the job. Which dull task turns into fun with the right company?',
      'You care about the people around you. What’s a tiny thing someone can do that wins you over?',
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
      'You like a challenge. What’s your trick for the nervous minute before you start?',
    ],
    memory: [
      'You like a new challenge. What looked easy right up until you tried it?',
      'You like taking on new things. What was your most ambitious plan as a child?',
      'You like trying new things. Which one surprised the people who know you best?',
      'Of all the new things you’ve taken on, which are you gladdest you didn’t talk yourself out of?',
    ],
    choice: [
      'Reading the instructions or pressing all the buttons: how do you take on something new?',
      'You like a challenge. A month at sea, in space or at the South Pole: which, and what would you pack?',
    ],
    daydream: [
      'You like a challenge. If you had to go for a world record, which would give you the best chance?',
      'If a free year came with orders to do something completely new, what would you do with it?',
    ],
    opinion: [
      'You like taking on new things. What are you glad you tried once and need never do again?',
      'You like a new challenge. What do you watch other people do and think “I could do that”?',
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
      'You leave room for life. What’s your trick for making a weekend feel longer?',
    ],
    memory: [
      'You like to work well, then live well. Which day off would you happily have all over again?',
      'Living well matters to you. Who showed you how it’s done?',
      'You keep room for life outside work. When did you last lose all track of time?',
      'What’s the best way you’ve ever celebrated getting a job done?',
    ],
    choice: [
      'You value your time off. Given a month away or a year of long weekends, what would you do?',
      'You like living well. Big plans or none at all: what does a day with no work and no chores turn into?',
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
