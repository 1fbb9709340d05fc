import jwt from 'jsonwebtoken';
import { onBothStores, outcomeOf } from '../../../test/server/sharedServer.js';
import { perform } from '../../../test/server/trade.js';
import { DAY_MS, HOUR_MS } from '../durations.js';

onBothStores(server => {
  const callAs = async person =>
    outcomeOf(await server.as(person).get('/invites'));

  test('a token carries the user, the business and the role', async () => {
    const { token, user } = await server.anOwner();

    expect(jwt.decode(token)).toMatchObject({
      userId: user.id,
      businessId: user.businessId,
      role: 'owner',
    });
  });

  test("a token that says 'owner' opens nothing once its user is a driver", async () => {
    const owner = await server.anOwner();
    const partner = await server.anEmployee(owner, 'owner');

    await perform(server, owner, 'setRole', {
      id: partner.user.id,
      role: 'driver',
    });

    expect(await callAs(partner)).toBe('403 common.notAllowed');
  });

  test('a token with its role rewritten is refused', async () => {
    const { driver } = await server.aTeam();

    const token = jwt.sign(
      { ...jwt.decode(driver.token), role: 'owner' },
      'a guess',
    );

    expect(await callAs({ token })).toBe('401 signIn.signedOut');
  });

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

  test('a lost phone is signed out from its replacement, which stays signed in', async () => {
    const lost = await server.anOwner();
    const replacement = await server.signIn(lost.email);

    await server.as(replacement).post('/auth/sign-out-others');

    expect([await callAs(lost), await callAs(replacement)]).toEqual([
      '401 signIn.signedOut',
      '200',
    ]);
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
