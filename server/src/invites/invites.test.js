import { formatInviteCode } from '@dalguji/core/team/signIn.js';
import { onBothStores, outcomeOf } from '../../../test/server/sharedServer.js';
import { deactivate } from '../../../test/server/trade.js';
import { DAY_MS } from '../durations.js';

onBothStores(server => {
  async function anInvitation(role = 'driver') {
    const owner = await server.anOwner();
    return { owner, ...(await server.anInvite(owner, { role })) };
  }

  async function join(code, { as, ...extra } = {}) {
    const person = as ?? (await server.signIn());
    return server
      .as(person)
      .post('/join')
      .send({ code, displayName: '박신입', ...extra });
  }

  test('whoever joins gets the role of the invitation, not one that they ask for', async () => {
    const { owner, code } = await anInvitation('office');

    const { body } = await join(code, { role: 'owner' });

    expect(body.user).toMatchObject({
      businessId: owner.user.businessId,
      role: 'office',
    });
  });

  test('a code works in small letters, or pasted with its whole message', async () => {
    const first = await anInvitation();
    const second = await anInvitation();

    const replies = [
      await join(` ${first.code.toLowerCase()} `),
      await join(`초대 코드: ${formatInviteCode(second.code)} 입력해 주세요.`),
    ];

    expect(replies.map(outcomeOf)).toEqual(['201', '201']);
  });

  test('of three people who try one code together, one gets in', async () => {
    const { code } = await anInvitation();
    const people = await Promise.all([1, 2, 3].map(() => server.signIn()));

    const replies = await Promise.all(people.map(as => join(code, { as })));

    expect(replies.map(reply => reply.status).sort()).toEqual([201, 400, 400]);
  });

  test('an invitation expires after seven days', async () => {
    const { code } = await anInvitation();

    server.clock.advance(7 * DAY_MS);

    expect(outcomeOf(await join(code))).toBe('400 signIn.inviteExpired');
  });

  test('a withdrawn invitation lets nobody in', async () => {
    const { owner, id, code } = await anInvitation();

    await server.as(owner).delete(`/invites/${id}`);

    expect(outcomeOf(await join(code))).toBe('400 signIn.inviteUnknown');
  });

  test('a dismissed owner cannot come back on a code that he kept', async () => {
    const owner = await server.anOwner();
    const partner = await server.anEmployee(owner, 'owner');
    const { code } = await server.anInvite(partner, { role: 'owner' });

    await deactivate(server, owner, partner);

    expect(outcomeOf(await join(code, { as: partner }))).toBe(
      '400 signIn.inviteExpired',
    );
  });

  test('someone who works for one business cannot join a second', async () => {
    const { driver } = await server.aTeam();
    const { code } = await anInvitation();

    expect(outcomeOf(await join(code, { as: driver }))).toBe(
      '409 signIn.alreadyMember',
    );
  });

  test('a dismissed driver can take a job with another business', async () => {
    const former = await server.aTeam();
    await deactivate(server, former.owner, former.driver);
    const { owner, code } = await anInvitation();

    const { body } = await join(code, {
      as: await server.signIn(former.driver.email),
    });

    expect(body.user.businessId).toBe(owner.user.businessId);
  });

  test('a dismissed driver who is invited back is the same user as before', async () => {
    const { owner, driver } = await server.aTeam();
    await deactivate(server, owner, driver);
    const { code } = await server.anInvite(owner);

    const { body } = await join(code, { as: driver });

    expect(body.user.id).toBe(driver.user.id);
  });

  test('an invitation cannot hand over the place of someone who still has it', async () => {
    const { owner, clerk } = await server.aTeam();
    const { code } = await server.anInvite(owner, {
      role: 'driver',
      userId: clerk.user.id,
    });

    await join(code);

    expect((await server.signIn(clerk.email)).user).toEqual(clerk.user);
  });
});
