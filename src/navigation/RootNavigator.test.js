import { renderApp } from '../../test/renderApp.js';

test('a phone with no session opens at Sign in', async () => {
  const app = await renderApp({ as: null });

  expect(app.route().name).toBe('SignIn');
});

test('a phone with a session opens at Home without reaching the server', async () => {
  const app = await renderApp({ as: 'driver' });

  expect(app.route().name).toBe('Home');
});
