export const PLANS = {
  one_month: { name: 'One month', period: 'a month' },
  three_month: { name: 'Three months', period: 'every three months' },
};
