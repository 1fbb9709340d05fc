import pino from 'pino';

/**
 * An error without its message. PostgreSQL, SMTP servers and JSON parsers quote
 * the data they choked on, and a log must hold no client's name or sign-in code.
 */
function describeError(error) {
  const frames = String(error.stack)
    .replace(error.message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '));
  return {
    type: error.constructor.name,
    code: error.code,
    table: error.table,
    constraint: error.constraint,
    responseCode: error.responseCode,
    stack: frames.join('\n'),
  };
}

/** JSON lines, on standard output unless a destination stream is given. */
export const createLogger = (level, destination) =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: label => ({ level: label }) },
      serializers: { err: describeError },
    },
    destination,
  );
