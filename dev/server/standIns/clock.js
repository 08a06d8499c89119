import { EventEmitter } from 'node:events';

/** A clock that can be moved forward. Unless `running`, it stands still between moves. */
export function createClock({ start = new Date(), running = true } = {}) {
  const moves = new EventEmitter().setMaxListeners(0);
  const createdAt = Date.now();
  let base = new Date(start).getTime();
  const now = () => new Date(base + (running ? Date.now() - createdAt : 0));

  return {
    now,

    advance(duration) {
      base += duration;
      moves.emit('move');
    },

    /** Resolves once this clock shows `instant`, by running or by being moved. */
    reach: (instant) =>
      new Promise((resolve) => {
        let timer;
        function check() {
          clearTimeout(timer);
          if (now() >= instant) resolve(void moves.off('move', check));
          else if (running) timer = setTimeout(check, instant - now()).unref();
        }
        moves.on('move', check);
        check();
      }),
  };
}
