const DECISIONS = {
  reviewer: { state: 'pending' },
  approve: { state: 'approved' },
  reject: { state: 'rejected', reason: 'The photo of your ID is too blurred to read.' },
};

export function createScreening() {
  const screening = {
    modes: {
      reviewer: 'Leaves it to the reviewer',
      approve: 'Approves',
      reject: 'Rejects, with a reason',
    },
    mode: 'reviewer',
    review: async () => DECISIONS[screening.mode],
  };
  return screening;
}
