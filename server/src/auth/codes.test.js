import { onBothStores, outcomeOf } from '../../../test/server/sharedServer.js';
import { anEmail } from '../../../test/server/startServer.js';
import { MINUTE_MS } from '../durations.js';

const otherThan = code => (code === '000000' ? '000001' : '000000');

onBothStores(server => {
  async function aMailedCode() {
    const email = anEmail();
    const code = await server.requestCode(email);
    const verify = typed =>
      server.as().post('/auth/verify').send({ email, code: typed });
    const guessWrongly = times =>
      Promise.all(Array.from({ length: times }, () => verify(otherThan(code))));
    return { email, code, verify, guessWrongly };
  }

  test('the mailed code signs a newcomer in', async () => {
    const { code, verify } = await aMailedCode();

    const { body } = await verify(code);

    expect(body).toEqual({
      token: expect.any(String),
      user: null,
      deactivated: false,
    });
  });

  test('an e-mail typed in capitals finds the same account', async () => {
    const owner = await server.anOwner();
    const code = await server.requestCode(owner.email);

    const email = ` ${owner.email.toUpperCase()} `;
    const { body } = await server
      .as()
      .post('/auth/verify')
      .send({ email, code });

    expect(body.user).toEqual(owner.user);
  });

  test('a code works once, even for two requests at the same moment', async () => {
    const { code, verify } = await aMailedCode();

    const replies = await Promise.all([verify(code), verify(code)]);

    expect(replies.map(reply => reply.status).sort()).toEqual([200, 400]);
  });

  test('a code still works after nine minutes', async () => {
    const { code, verify } = await aMailedCode();

    server.clock.advance(9 * MINUTE_MS);

    expect(outcomeOf(await verify(code))).toBe('200');
  });

  test('a code has expired after ten minutes', async () => {
    const { code, verify } = await aMailedCode();

    server.clock.advance(10 * MINUTE_MS);

    expect(outcomeOf(await verify(code))).toBe('400 signIn.codeExpired');
  });

  test('a wrong code is told how many tries are left', async () => {
    const { guessWrongly } = await aMailedCode();

    const [{ body }] = await guessWrongly(1);

    expect(body.error).toMatchObject({
      code: 'signIn.codeWrong',
      details: { count: 4 },
    });
  });

  test('the fifth try may still be the right one', async () => {
    const { code, verify, guessWrongly } = await aMailedCode();

    await guessWrongly(4);

    expect(outcomeOf(await verify(code))).toBe('200');
  });

  test('after five wrong tries even the right code is refused', async () => {
    const { code, verify, guessWrongly } = await aMailedCode();

    await guessWrongly(5);

    expect(outcomeOf(await verify(code))).toBe('400 signIn.codeUsedUp');
  });

  test('a new code brings five new tries', async () => {
    const { email, verify, guessWrongly } = await aMailedCode();
    await guessWrongly(5);

    const code = await server.requestCode(email);

    expect(outcomeOf(await verify(code))).toBe('200');
  });

  test('replies are the same whether or not an e-mail has an account', async () => {
    async function repliesFor(email) {
      const asked = await server.as().post('/auth/code').send({ email });
      const code = otherThan(await server.requestCode(email));
      const guessed = await server
        .as()
        .post('/auth/verify')
        .send({ email, code });
      return [asked.text, guessed.text];
    }
    const owner = await server.anOwner();

    expect(await repliesFor(owner.email)).toEqual(await repliesFor(anEmail()));
  });

  test("the mail is in the language of the user's phone", async () => {
    await server
      .as()
      .post('/auth/code')
      .send({ email: anEmail(), language: 'en' });

    expect(server.mails.at(-1).subject).toMatch(
      /^\[Dalguji] Your code is \d{6}$/,
    );
  });

  test.each([
    'a@example.com\r\nBcc: b@example.com',
    'a@example.com,b@example.com',
  ])('%j is not one e-mail address', async email => {
    const reply = await server.as().post('/auth/code').send({ email });

    expect(outcomeOf(reply)).toBe('400 common.badEmail');
  });
});
