import { exitOnRefusal } from '../../server/src/platform/exitOnRefusal.js';
import { withCleanUp } from '../bench/withCleanUp.js';
import { readOptions, showProgress } from '../commandLine.js';
import { createScratch } from '../server/scratch.js';
import { runSoak } from './runSoak.js';

const options = readOptions({ members: 500, seconds: 120, seed: '1' });

const ledger = await withCleanUp(async (defer) => {
  const scratch = await createScratch();
  defer(scratch.remove);
  return runSoak(scratch, { ...options, say: showProgress });
}).catch(exitOnRefusal);

console.log(`
${options.members} members for ${options.seconds} s: ${ledger.requests} requests, ${ledger.retries} of them repeated
Acknowledged: ${ledger.wants.size} wants, ${ledger.matches.size} matches, ${ledger.cards.size} cards, ${ledger.answers.size} answered cards, ${ledger.messages.length} messages, ${ledger.accepts.size} accepted dates
Sign-in codes: ${ledger.codesSent.length} sent, ${ledger.codesRefused} refused during outages
${ledger.faults.join('\n') || 'Nothing acknowledged was lost or doubled, and nothing is stuck.'}`);
process.exit(ledger.faults.length > 0 ? 1 : 0);
