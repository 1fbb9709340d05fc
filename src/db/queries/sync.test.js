import { aDeliveryDay } from '../../../test/deliveryDay.js';
import { aPhoneBusiness } from '../../../test/phone.js';
import { unsentActions } from './sync.js';

test("a driver's entry keeps its client's name once the client has left his phone", async () => {
  const day = await aDeliveryDay(await aPhoneBusiness({ role: 'driver' }));
  const [stop] = (await day.assign([await day.addOrder()])).stops;
  await day.db.perform('failStop', { stopId: stop.id, reason: '문 닫음' });

  await day.db.all('DELETE FROM clients');

  expect(await unsentActions(day.db, { limit: 1, offset: 0 })).toMatchObject([
    { about: { name: day.client.name } },
  ]);
});
