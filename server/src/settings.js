import { z } from 'zod';

const describing = meaning => ({ error: meaning });

const schema = z.object({
  DATABASE_URL: z
    .string(describing('a postgres:// address'))
    .regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z
    .string(describing('an smtp:// or smtps:// address'))
    .regex(/^smtps?:\/\/./),
  MAIL_FROM: z
    .string(describing('the address that sign-in codes come from'))
    .includes('@'),
  SECRET: z.string(describing('32 or more random characters')).min(32),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(describing('a port number'))
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  TRUST_PROXY: z.coerce
    .number(describing('the number of proxies in front of the server'))
    .int()
    .min(0)
    .default(0),
  REGION_DIR: z.string().optional(),
  LOG_LEVEL: z
    .enum(
      ['silent', 'error', 'warn', 'info'],
      describing('silent, error, warn or info'),
    )
    .default('info'),
});

/** The server's settings, or an error that names every one that is missing or wrong. */
export function readSettings(env) {
  const given = Object.fromEntries(
    Object.entries(env).filter(([, value]) => value !== ''),
  );
  const { data, error } = schema.safeParse(given);
  if (error) {
    const lines = error.issues.map(({ path: [name], message }) => {
      const fault = name in given ? 'is not valid' : 'is missing';
      return `${name} ${fault}: set it to ${message}.`;
    });
    throw new Error(lines.join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    secret: data.SECRET,
    host: data.HOST,
    port: data.PORT,
    trustProxy: data.TRUST_PROXY,
    regionDir: data.REGION_DIR,
    logLevel: data.LOG_LEVEL,
  };
}
