/** The step of someone with no session. Every other step comes from the server. */
export const SIGNED_OUT = 'signed_out';

export const HOME_BY_STEP = {
  [SIGNED_OUT]: '/',
  eligibility: '/join/eligibility',
  questions: '/join/questions',
  verification: '/join/verification',
  screening: '/join/status',
  member: '/member/today',
  review: '/review',
  suspended: '/account/standing',
  expelled: '/account/standing',
  left: '/account/standing',
};

export const JOINING_STEPS = ['eligibility', 'questions', 'verification', 'screening'];

/** The steps at which the server accepts a socket. */
export const LIVE_STEPS = ['questions', 'verification', 'screening', 'member'];
