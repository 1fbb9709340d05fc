import { readSettings } from './settings.js';

const COMPLETE = {
  DATABASE_URL: 'postgres://dalguji@127.0.0.1/dalguji',
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'Dalguji <no-reply@example.com>',
  SECRET: 'x'.repeat(32),
};

test('with nothing set, every required setting is named', () => {
  expect(() => readSettings({})).toThrow(
    /^DATABASE_URL is missing.*\nSMTP_URL is missing.*\nMAIL_FROM is missing.*\nSECRET is missing.*$/,
  );
});

test('a short secret is refused, with what a good one is', () => {
  expect(() => readSettings({ ...COMPLETE, SECRET: 'hunter2' })).toThrow(
    /^SECRET is not valid: set it to 32 or more random characters\.$/,
  );
});

test('a setting left empty takes its default', () => {
  expect(readSettings({ ...COMPLETE, PORT: '' }).port).toBe(3000);
});

test('by default the server listens on loopback and trusts no proxy', () => {
  expect(readSettings(COMPLETE)).toMatchObject({
    host: '127.0.0.1',
    trustProxy: 0,
  });
});
