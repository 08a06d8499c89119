const TICK_MS = 1000;

const listeners = new Set();
let offset = 0;
let ticker;

const notify = () => listeners.forEach((listener) => listener());

/** The server's time. Deadlines are the server's, and a device's own clock can be anything. */
export const serverClock = {
  now: () => Date.now() + offset,

  set(serverTime) {
    const measured = Date.parse(serverTime) - Date.now();
    // Smaller differences are network delay, and following them would make countdowns stutter.
    if (Math.abs(measured - offset) >= TICK_MS) {
      offset = measured;
      notify();
    }
  },

  /** Calls back every second, and whenever the clock is corrected. */
  subscribe(listener) {
    if (listeners.size === 0) ticker = setInterval(notify, TICK_MS);
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) clearInterval(ticker);
    };
  },
};
