import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives, newest last. */
export async function startInbox({ port = 0, onMail }) {
  const mails = [];
  const taken = new WeakSet();
  const arrivals = new EventEmitter().setMaxListeners(0);
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text }) => {
        mails.push({ to: envelope.rcptTo[0].address, subject, text, receivedAt: new Date() });
        onMail?.(mails.at(-1));
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  // A sender that hangs up mid-mail is no reason to stop the inbox.
  smtp.on('error', () => {});
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  /** Waits for the next mail to an address that has not been taken before. */
  async function take(to, subject = /./) {
    const signal = AbortSignal.timeout(15_000);
    for (;;) {
      const mail = mails.find(
        (one) => one.to === to && subject.test(one.subject) && !taken.has(one),
      );
      if (mail) return taken.add(mail) && mail;
      await once(arrivals, 'mail', { signal });
    }
  }

  return {
    mails,
    port: listener.address().port,
    url: `smtp://127.0.0.1:${listener.address().port}`,
    take,
    takeCode: async (to) => (await take(to, /^\d{6} /)).subject.slice(0, 6),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
