import { aBusiness, anId, TODAY } from '../../test/builders.js';

const anEntry = fields => ({
  id: anId(),
  date: TODAY,
  startTime: '07:30',
  ...fields,
});

test('an entry belongs to whoever wrote it, whatever it claims', async () => {
  const { store, owner, driver, perform } = await aBusiness();
  const entry = anEntry({ userId: owner.id });

  await perform('saveWorkLog', entry, { as: driver });

  expect((await store.get('workLogs', entry.id)).userId).toBe(driver.id);
});

test.each(['saveWorkLog', 'deleteWorkLog'])(
  'not even the owner may %s for an employee',
  async op => {
    const { driver, perform } = await aBusiness();
    const entry = anEntry();
    await perform('saveWorkLog', entry, { as: driver });

    await expect(perform(op, entry)).rejects.toThrow('common.notAllowed');
  },
);

test("a driver cannot link his entry to another driver's list", async () => {
  const { clerk, driver, add, perform } = await aBusiness();
  const list = await add('deliveryLists', { driverId: clerk.id });

  await expect(
    perform('saveWorkLog', anEntry({ deliveryListId: list.id }), {
      as: driver,
    }),
  ).rejects.toThrow('common.notAllowed');
});
