import { newId } from '../../src/db/newId.js';
import { aClient } from '../builders.js';
import { aSharedServer } from '../server/sharedServer.js';
import { losesRequest, onPulls } from './lines.js';
import { aPhoneFor } from './syncedPhone.js';
import { aSyncedTeam, stockOn, syncAll } from './team.js';

// So small that a single sale spans several pages.
const server = aSharedServer({ pageRows: 2 });

const cutAtPull = from => onPulls(losesRequest, { from });

test('a pull that is cut short shows none of its pages', async () => {
  const { owner, clerk, buy } = await aSyncedTeam(server);
  await buy(owner, 10);
  await owner.sync();

  await expect(clerk.sync(cutAtPull(2))).rejects.toThrow('common.offline');

  expect(await clerk.find('documents')).toEqual([]);
});

test('the pages of a pull that was cut short are applied with the rest', async () => {
  const { owner, clerk, buy } = await aSyncedTeam(server);
  await buy(owner, 10);
  await owner.sync();
  await clerk.sync(cutAtPull(2)).catch(() => {});

  await clerk.sync();

  expect(await clerk.find('documents')).toEqual(await owner.find('documents'));
  expect(await stockOn(clerk)).toBe(10);
});

test('a sale made during a pull is pushed before the pull is applied', async () => {
  const { owner, clerk, books, buy, sell } = await aSyncedTeam(server);
  await buy(owner, 10);
  await owner.sync();
  let sale;
  async function sellsMeanwhile(send) {
    sale ??= await sell(clerk, 4);
    return send();
  }

  await clerk.sync(sellsMeanwhile);

  expect(await clerk.find('lots')).toEqual(await books.find('lots'));
  expect(await stockOn(clerk)).toBe(6);
});

test('a pull with nothing new does not make screens read again', async () => {
  const { owner } = await aSyncedTeam(server);
  const listener = jest.fn();
  owner.db.subscribe(listener);

  await owner.sync();

  expect(listener).not.toHaveBeenCalledWith('pull');
});

test('a clerk gets no work log but her own', async () => {
  const { owner, clerk, today } = await aSyncedTeam(server);
  const log = phone =>
    phone.perform('saveWorkLog', {
      id: newId(),
      date: today,
      startTime: '08:00',
    });

  await log(owner);
  await log(clerk);
  await syncAll(owner, clerk);

  expect(await owner.find('workLogs')).toHaveLength(2);
  expect(await clerk.find('workLogs')).toMatchObject([
    { userId: clerk.user.id },
  ]);
});

test('a phone gets nothing of another business', async () => {
  await aSyncedTeam(server);
  const stranger = await aPhoneFor(server, await server.anOwner());

  await stranger.sync();

  expect(await stranger.find('clients')).toEqual([]);
  expect(await stranger.find('users')).toHaveLength(1);
});

describe('a first sync that was cut short', () => {
  async function aHalfLoadedPhone() {
    const { owner } = await aSyncedTeam(server);
    const phone = await aPhoneFor(server, owner);
    await phone.sync(cutAtPull(3)).catch(() => {});
    await phone.db.close();
    await phone.launch();
    return phone;
  }

  test('lets no work start', async () => {
    const phone = await aHalfLoadedPhone();

    await expect(
      phone.perform('saveClients', { clients: [aClient()] }),
    ).rejects.toThrow('sync.notReady');
  });

  test('goes on from where it stopped after the app is reopened', async () => {
    const phone = await aHalfLoadedPhone();
    const line = jest.fn(send => send());

    await phone.sync(line);

    const [, firstRequest] = line.mock.calls[0];
    expect(firstRequest.params.since).toBe(4);
    expect(await phone.find('clients')).toHaveLength(1);
  });
});
