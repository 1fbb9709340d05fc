// Gradle and Xcode run this before a release build, so that none goes out with a
// debug default: node scripts/checkRelease.js android|ios
const { env } = process;

const SIGNING = {
  android: [
    'DALGUJI_KEYSTORE',
    'DALGUJI_KEYSTORE_PASSWORD',
    'DALGUJI_KEY_ALIAS',
    'DALGUJI_KEY_PASSWORD',
  ],
  ios: [], // Xcode asks for its team itself
};

const isHttps = url => URL.canParse(url) && new URL(url).protocol === 'https:';

const problems = SIGNING[process.argv[2]]
  .filter(name => !env[name])
  .map(name => `${name} is not set.`);

if (!isHttps(env.DALGUJI_API_URL)) {
  problems.push("DALGUJI_API_URL must be the server's https:// address.");
}
if (env.DALGUJI_SENTRY_DSN && !isHttps(env.DALGUJI_SENTRY_DSN)) {
  problems.push('DALGUJI_SENTRY_DSN must be an https:// address, or empty.');
}
if (env.DALGUJI_KEYSTORE?.endsWith('debug.keystore')) {
  problems.push('DALGUJI_KEYSTORE is the debug key, which everyone has.');
}

// Xcode shows a line that begins with "error:" among its own errors.
problems.forEach(problem => console.error(`error: ${problem}`));
process.exitCode = problems.length > 0 ? 1 : 0;
