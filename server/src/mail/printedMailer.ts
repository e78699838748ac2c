import type { Mailer } from './mailer';

/** For a server with no SMTP_URL: whoever runs it reads the codes in its terminal. */
export function printedMailer(): Mailer {
  return {
    async send({ to, subject, text }) {
      // Names in a reminder are users' text, and must not drive the terminal.
      console.log(`\nMail to ${to}: ${subject}\n${text}\n`.replace(/(?!\n)\p{Cc}/gu, ''));
    },
  };
}
