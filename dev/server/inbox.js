import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

/** A local SMTP server that keeps what it receives, newest first. */
export async function startInbox({ onMail } = {}) {
  const mails = [];

  async function receive(stream) {
    const { to, subject, text } = await simpleParser(stream);
    const at = new Date().toISOString();
    mails.unshift({ id: mails.length, to: to.text, subject, text, at });
    onMail?.(mails[0]);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, done) => receive(stream).then(done, done),
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return { mails, smtpUrl: `smtp://127.0.0.1:${listener.address().port}` };
}
