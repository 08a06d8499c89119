import nodemailer from 'nodemailer';
import { SECOND } from './time.js';

export function createMail({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: 5 * SECOND,
    greetingTimeout: 5 * SECOND,
    socketTimeout: 10 * SECOND,
  });
  return {
    // Plain text only, so nothing that a person typed can become markup.
    send: ({ to, subject, text }) =>
      transport.sendMail({ from: mailFrom, to: { address: to }, subject, text }),
  };
}
