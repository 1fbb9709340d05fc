import { aSharedServer } from '../../../test/server/sharedServer.js';

const server = aSharedServer();

const post = fields =>
  server
    .as()
    .post('/account-deletion')
    .set('Accept-Language', 'en')
    .type('form')
    .send(fields);

async function proveEmail(email) {
  await post({ step: 'email', email });
  const [code] = server.mails.at(-1).text.match(/\d{6}/);
  const { text } = await post({ step: 'code', email, code });
  return { text, token: text.match(/name="token" value="(.+?)"/)[1] };
}

test('a driver deletes his account on the web with a mailed code', async () => {
  const { driver } = await server.aTeam();
  const { token } = await proveEmail(driver.email);

  await post({ step: 'account', token });

  expect((await server.signIn(driver.email)).user).toBeNull();
});

test('the only owner deletes the business by typing its name', async () => {
  const owner = await server.anOwner();
  const { token } = await proveEmail(owner.email);

  await post({ step: 'business', token, confirmation: '한빛식자재' });

  expect(await server.store.headOf(owner.user.businessId)).toBeNull();
});

test('a clerk cannot delete the business from the page', async () => {
  const { clerk } = await server.aTeam();
  const { token } = await proveEmail(clerk.email);

  await post({ step: 'business', token, confirmation: '한빛식자재' });

  expect(await server.store.headOf(clerk.user.businessId)).not.toBeNull();
});

test('naming an e-mail without its code deletes nothing', async () => {
  const { driver } = await server.aTeam();

  await post({ step: 'account', email: driver.email });

  expect((await server.signIn(driver.email)).user).toEqual(driver.user);
});

test("the token on a page left open reads none of the business's data", async () => {
  const owner = await server.anOwner();
  const { token } = await proveEmail(owner.email);

  const reply = await server.as({ token }).get('/sync/pull');

  expect(reply.status).toBe(403);
});

test("markup in a business's name stays text", async () => {
  const owner = await server.anOwner({ name: '"><b>한빛' });

  const { text } = await proveEmail(owner.email);

  expect(text).not.toContain('<b>');
});

test('a Korean browser gets the page in Korean', async () => {
  const { text } = await server
    .as()
    .get('/account-deletion')
    .set('Accept-Language', 'ko-KR,ko;q=0.9,en;q=0.8');

  expect(text).toContain('<h1>계정 삭제</h1>');
});
