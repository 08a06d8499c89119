/** How each decision is worded and drawn. `direction` is the way that its card leaves. */
export const DECISION_LOOKS = {
  want: {
    label: 'Want a date',
    icon: 'heart',
    direction: 1,
    fill: 'accent',
    outcome: 'You want a date',
    aftermath: 'They’ll only find out if they want one too.',
  },
  skip: {
    label: 'Skip',
    icon: 'close',
    direction: -1,
    fill: 'secondary',
    outcome: 'Skipped',
    aftermath: 'They won’t be told.',
  },
};
