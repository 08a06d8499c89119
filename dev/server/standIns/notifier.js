/** A push service that holds each notice until the app's stand-in collects it. */
export function createNotifier() {
  const waitingByToken = new Map();

  const notifier = {
    modes: { deliver: 'Delivers pushes', fail: 'Fails every push' },
    mode: 'deliver',
    sent: [],

    async send(userId, { pushTokens, ...notice }) {
      if (notifier.mode === 'fail') throw new Error('The push stand-in is set to fail.');
      notifier.sent.push({ userId, ...notice });
      for (const token of pushTokens) {
        waitingByToken.set(token, [...(waitingByToken.get(token) ?? []), notice]);
      }
    },

    collect(token) {
      const notices = waitingByToken.get(token) ?? [];
      waitingByToken.delete(token);
      return notices;
    },
  };
  return notifier;
}
