/** The parts of sign-up, by the key of the question that opens each. */
const CHAPTER_OPENED_BY = {
  gender: 'About you',
  dayOut: 'Free time',
  workAttitude: 'Work',
  area: 'Making plans',
};

const GENDER_ICONS = { woman: 'female', man: 'male' };

function aboutYou({ genders, limits }) {
  const options = genders.map((gender) => ({ ...gender, icon: GENDER_ICONS[gender.key] }));
  return [
    {
      key: 'gender',
      kind: 'choice',
      prompt: 'Which describes you?',
      hint: 'One tap moves on, and you can always come back.',
      options,
    },
    {
      key: 'seekingGender',
      kind: 'choice',
      prompt: 'Who would you like to meet?',
      hint: 'Your five picks a day will be looking for someone like you, too.',
      options,
    },
    {
      key: 'nickname',
      kind: 'text',
      prompt: 'What should people call you?',
      hint: 'This is the only name other members see, so leave your full name out.',
      fieldLabel: 'Nickname',
      maxLength: limits.nickname,
    },
  ];
}

function poseChoice(question, answers) {
  const taken =
    question.key === 'cuisineSecond' &&
    question.options.find(({ key }) => key === answers.cuisineFirst);
  const hint = taken ? `Your second choice, after ${taken.label}.` : question.hint;
  const options = question.options.filter((option) => option !== taken);
  const chosen = options.find(({ key }) => key === answers[question.key]);
  return { ...question, hint, options, chosen, answer: chosen?.label };
}

function poseText(question, { answer, drafts, draftKey = question.key }) {
  return { ...question, answer, draftKey, text: drafts[draftKey] ?? answer ?? '' };
}

/** Each hobby keeps its own text, so that a novel never turns into a favourite film. */
function poseFavourite(question, { questions, answers, drafts }) {
  const hobbies = hobbyQuestions(questions).flatMap(
    (choice) => poseChoice(choice, answers).chosen ?? [],
  );
  // An evening's novel, dish or series is the easiest favourite to name.
  const hobby = [drafts.favouriteOf, answers.favouriteOf, answers.evening].find((wanted) =>
    hobbies.some(({ key }) => key === wanted),
  );
  const answer = hobby === answers.favouriteOf ? answers.favourite : undefined;
  return poseText(
    { ...question, ...question.byHobby[hobby], hobbies, hobby },
    { answer, drafts, draftKey: `favourite.${hobby}` },
  );
}

/**
 * Every question as it reads after these `answers`, with its `chapter` and, if it has one that
 * still stands, its `answer` in words. `drafts` holds what is typed but not yet saved.
 */
export function poseQuestions(questionnaire, answers, drafts = {}) {
  const { questions } = questionnaire;

  function pose(question) {
    if (question.kind === 'choice') return poseChoice(question, answers);
    if (question.byHobby) return poseFavourite(question, { questions, answers, drafts });
    return poseText(question, { answer: answers[question.key], drafts });
  }

  let chapter;
  return [...aboutYou(questionnaire), ...questions].map((question) => {
    chapter = CHAPTER_OPENED_BY[question.key] ?? chapter;
    return { ...pose(question), chapter };
  });
}

/** What to save when a posed question gets this value. */
export function changesFor({ key, hobby }, value, answers) {
  if (hobby) return { favourite: value, favouriteOf: hobby };
  if (key === 'cuisineFirst' && value === answers.cuisineSecond) {
    return { cuisineFirst: value, cuisineSecond: answers.cuisineFirst };
  }
  return { [key]: value };
}

/** The questions whose options are hobbies. */
export function hobbyQuestions(questions) {
  const { byHobby } = questions.find((question) => question.byHobby);
  return questions.filter(({ options }) => options?.some(({ key }) => byHobby[key]));
}

export const isAbout = (error, { key }) => error?.field === `answers.${key}`;

/** Steps grouped as `[{ name, steps }]`, in order. */
export function chaptersOf(steps) {
  const names = [...new Set(steps.map(({ chapter }) => chapter))];
  return names.map((name) => ({ name, steps: steps.filter(({ chapter }) => chapter === name) }));
}
