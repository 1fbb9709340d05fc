import nodemailer from 'nodemailer';

// A phone gives up after 15 seconds, and should hear from us before that.
const TIMEOUT_MS = 10_000;

export function createSmtpMailer({ smtpUrl, from }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from },
  );
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ to, subject, text });
    },
  };
}
