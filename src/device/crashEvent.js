// The engine's own messages speak of code, and a Problem's is its code. Any other
// may quote a client's name, a file name or a row.
const SAFE_MESSAGES = ['TypeError', 'ReferenceError', 'RangeError', 'Problem'];

const SAFE_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];

const cleanException = ({ type, value, stacktrace, mechanism }) => ({
  type,
  value: SAFE_MESSAGES.includes(type) ? value : '(message withheld)',
  stacktrace,
  mechanism,
});

/** A Sentry event cut down to where the app failed and on what kind of phone. */
export function withoutClientData(event) {
  const { os, device } = event.contexts ?? {};
  return {
    ...Object.fromEntries(SAFE_FIELDS.map(field => [field, event[field]])),
    contexts: { os, device: { model: device?.model } },
    exception: { values: event.exception?.values.map(cleanException) },
  };
}
