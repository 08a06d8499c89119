import { readOptions } from '../commandLine.js';
import { compareTieOrders } from './compareTieOrders.js';

const { json, ...setup } = readOptions({ members: 5000, days: 14, seed: '1', json: false });

const percent = (share) => `${(share * 100).toFixed(1)}%`;
const line = (title, ...cells) =>
  title.padEnd(20) + cells.map((cell) => cell.padStart(18)).join('');
const outcomeLine = (title, { matches, membersMatched, wantsShownBack }) =>
  line(title, matches.toLocaleString('en'), percent(membersMatched), percent(wantsShownBack));

console.error(`Simulating ${setup.members} members for ${setup.days} days, seed ${setup.seed}…`);
const result = compareTieOrders(setup);

if (json) {
  console.log(JSON.stringify({ ...setup, ...result }));
} else {
  console.log(line('Equal scores in', 'Matches', 'Members matched', 'Wants shown back'));
  console.log(outcomeLine('Sumire’s order', result.product));
  console.log(outcomeLine('id order', result.idOrder));
  console.log(
    result.uplift === null
      ? 'Too few matches to compare: try more members or days.'
      : `Uplift: ${result.uplift.toFixed(2)}× the matches`,
  );
}
