import { onBothStores, outcomeOf } from '../../../test/server/sharedServer.js';
import { DAY_MS, HOUR_MS } from '../durations.js';

onBothStores(server => {
  const callAs = async person =>
    outcomeOf(await server.as(person).get('/invites'));

  test('signing out ends the session', async () => {
    const owner = await server.anOwner();

    await server.as(owner).post('/auth/sign-out');

    expect(await callAs(owner)).toBe('401 signIn.signedOut');
  });

  test('signing out on one phone leaves the other signed in', async () => {
    const owner = await server.anOwner();
    const secondPhone = await server.signIn(owner.email);

    await server.as(owner).post('/auth/sign-out');

    expect(await callAs(secondPhone)).toBe('200');
  });

  test('a phone left in a drawer for 90 days is signed out', async () => {
    const owner = await server.anOwner();

    server.clock.advance(90 * DAY_MS);

    expect(await callAs(owner)).toBe('401 signIn.signedOut');
  });

  test("a newcomer's token ends after three hours without a business", async () => {
    const newcomer = await server.signIn();
    await callAs(newcomer);

    server.clock.advance(3 * HOUR_MS);

    expect(await callAs(newcomer)).toBe('401 signIn.signedOut');
  });

  test('a phone in use stays signed in', async () => {
    const owner = await server.anOwner();
    server.clock.advance(60 * DAY_MS);
    await callAs(owner);

    server.clock.advance(60 * DAY_MS);

    expect(await callAs(owner)).toBe('200');
  });
});
