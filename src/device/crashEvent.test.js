import { withoutClientData } from './crashEvent.js';

const stacktrace = { frames: [{ function: 'postSale', lineno: 1, colno: 42 }] };

const anEvent = (exception, fields) => ({
  release: 'com.dalguji@1.0.0',
  exception: { values: [{ ...exception, stacktrace }] },
  ...fields,
});

test('a crash report carries no name, address or token', () => {
  const event = anEvent(
    { type: 'Error', value: 'ENOENT: SECRET.pdf' },
    {
      user: { email: 'SECRET' },
      request: { headers: { Authorization: 'Bearer SECRET' } },
      breadcrumbs: [{ message: 'SECRET' }],
      extra: { __serialized__: { name: 'SECRET' } },
      contexts: { device: { name: 'SECRET' }, Problem: { name: 'SECRET' } },
    },
  );

  expect(JSON.stringify(withoutClientData(event))).not.toContain('SECRET');
});

test('a crash report still says what went wrong in the code, and where', () => {
  const event = anEvent({ type: 'TypeError', value: 'x is not a function' });

  expect(withoutClientData(event)).toMatchObject(event);
});
