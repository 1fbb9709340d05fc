import { spawnSync } from 'node:child_process';
import { inProject } from '../../dev/paths.js';

const COMPLETE = {
  DALGUJI_API_URL: 'https://api.dalguji.test',
  DALGUJI_KEYSTORE: '/keys/upload.keystore',
  DALGUJI_KEYSTORE_PASSWORD: 'store',
  DALGUJI_KEY_ALIAS: 'upload',
  DALGUJI_KEY_PASSWORD: 'key',
};

const checkRelease = (platform, env) =>
  spawnSync(
    process.execPath,
    [inProject('scripts/checkRelease.js'), platform],
    {
      env,
      encoding: 'utf8',
    },
  );

test('a release with its own key and an HTTPS server may be built', () => {
  expect(checkRelease('android', COMPLETE).status).toBe(0);
});

test('an iPhone release needs no Android key', () => {
  const { DALGUJI_API_URL } = COMPLETE;

  expect(checkRelease('ios', { DALGUJI_API_URL }).status).toBe(0);
});

test.each([
  ['no server address', 'DALGUJI_API_URL', ''],
  ['a plain HTTP server', 'DALGUJI_API_URL', 'http://api.dalguji.test'],
  ['no signing key', 'DALGUJI_KEYSTORE', ''],
  ['the debug key', 'DALGUJI_KEYSTORE', 'android/app/debug.keystore'],
  ['a mistyped Sentry address', 'DALGUJI_SENTRY_DSN', 'sentry.test/1'],
])('a release with %s is refused, naming the setting', (_, name, value) => {
  const result = checkRelease('android', { ...COMPLETE, [name]: value });

  expect(result.status).toBe(1);
  expect(result.stderr).toContain(name);
});
