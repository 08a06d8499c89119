export const WHAT_IS_ERASED =
  'your profile, photos, answers, conversations, e-mail address, date of birth and social address';
