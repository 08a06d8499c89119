export const LOGINS = {
  free: { label: 'Free member', email: 'free@sumire.test' },
  paid: { label: 'Paid member', email: 'paid@sumire.test' },
  applicant: { label: 'Applicant', email: 'applicant@sumire.test' },
  reviewer: { label: 'Reviewer', email: 'reviewer@sumire.test' },
};

/** Members at this domain are played by the dev server. */
export const SEEDED_DOMAIN = 'seeded.sumire.test';
