import { EventEmitter, once } from 'node:events';
import { readSettings } from '../../../server/src/platform/settings.js';
import { createClock } from '../standIns/clock.js';
import { createStandIns, startDevServer } from '../startDevServer.js';

// The booking service lives in the parent, so that it outlives this process as a real one would.
const answers = new EventEmitter();
let lastCall = 0;
process.on('message', ({ call, result }) => answers.emit(call, result));
process.on('disconnect', () => process.exit());

const askParent = (method) => async (argument) => {
  const call = String((lastCall += 1));
  process.send({ call, method, argument });
  return (await once(answers.setMaxListeners(0), call))[0];
};

/** The least that a signed-in route can cost: the gate, and one row. */
const floorRoute = {
  method: 'GET',
  path: '/dev/floor',
  access: 'member',
  async handle({ db }, { user }) {
    const { nickname } = await db.Profile.findByPk(user.id);
    return { nickname };
  },
};

const clock = createClock({ start: Date.now() + Number(process.argv[2]) });
await startDevServer({
  settings: readSettings(process.env),
  clock,
  standIns: {
    ...createStandIns(clock),
    booking: { book: askParent('book'), cancel: askParent('cancel') },
  },
  devRoutes: [floorRoute],
});
process.send({ ready: true });
