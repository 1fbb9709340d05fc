// The demo is lived rather than inserted: each file here says what somebody did, as
// steps of {as, op, payload, at?}, and the real actions make the rows.
import { runAction } from '@dalguji/core/actions/runAction.js';
import { addDays, dayOf, timeAt, weekdayOf } from '@dalguji/core/days.js';
import { routeRequest } from '@dalguji/core/routing/requests.js';
import { routeStops } from '@dalguji/core/routing/routeStops.js';
import { straightLines } from '@dalguji/core/routing/straightLines.js';
import { openTownRoads } from '../town/openTownRoads.js';
import { createChance } from './chance.js';
import { CLIENTS } from './clients.js';
import { demoId } from './demoId.js';
import { foundTeam } from './foundTeam.js';
import { withHabits } from './habits.js';
import { openShop } from './openShop.js';
import { paperwork } from './paperwork.js';
import { PRODUCTS } from './products.js';
import { restock } from './restock.js';
import { comeBack, drive, minutesAfter, planLists } from './rounds.js';
import { importDueOrders, takePhoneOrders } from './takeOrders.js';

const HISTORY_DAYS = 38;
const SUNDAY = 0;

const routerOn = roads => request =>
  roads.status === 'on'
    ? roads.route(routeRequest.parse(request))
    : routeStops(straightLines, routeRequest.parse(request));

function createShop({ store, users, roads, today }) {
  const chance = createChance(7);
  const withId = row => ({ ...row, id: demoId() });
  const products = PRODUCTS.map(withId);
  const ofType = type =>
    CLIENTS.filter(client => client.type === type).map(withId);
  return {
    store,
    users,
    today,
    chance,
    products,
    customers: withHabits(ofType('customer'), products, chance),
    suppliers: ofType('supplier'),
    route: routerOn(roads),
  };
}

/** `run(steps, time)` performs steps in order of time, and none later than now. */
const createRunner =
  ({ store, nextNumber }, users, now) =>
  async (steps, time) => {
    const timed = steps
      .map(step => ({ at: time, ...step }))
      .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
    for (const { as, op, payload, at } of timed) {
      await runAction(
        { store, nextNumber, user: users[as], keepsStock: true },
        { id: demoId(), op, payload, at: at < now ? at : now },
      );
    }
  };

async function loadVans(shop, run, { day, departAt }) {
  await run(importDueOrders(shop, day), timeAt(addDays(day, -1), '17:30'));
  await run(await restock(shop, day), minutesAfter(departAt, -50));
  const lists = await planLists(shop, day, departAt);
  await run(
    [{ as: 'clerk', op: 'saveLists', payload: { lists } }],
    minutesAfter(departAt, -30),
  );
  return lists;
}

async function livePastDay(shop, run, day) {
  const departAt = timeAt(day, '08:00');
  const lists = await loadVans(shop, run, { day, departAt });
  await run(
    lists.flatMap(list => [
      ...drive(shop, list, { failsAt: shop.chance.oneIn(15) ? 1 : null }),
      ...comeBack(shop, list),
    ]),
  );
  await run(await paperwork(shop, day), timeAt(day, '16:00'));
}

/** Whatever the hour, two vans are on the road and the third is about to leave. */
async function liveToday(shop, run, now) {
  const { today: day } = shop;
  const tomorrow = addDays(day, 1);
  const departAt = minutesAfter(now, -35);
  const [first, second] = await loadVans(shop, run, { day, departAt });
  await run([
    ...drive(shop, first, { made: 3 }),
    ...drive(shop, second, { made: 4, failsAt: 2 }),
  ]);
  await run(takePhoneOrders(shop, day, 7), minutesAfter(now, -20));
  await run(importDueOrders(shop, tomorrow), minutesAfter(now, -10));
  await run(takePhoneOrders(shop, tomorrow, 2), minutesAfter(now, -5));
}

/** Creates the demo wholesaler, with five weeks behind it and a day under way. */
export async function seedDemo({ store, clock }) {
  const users = await foundTeam({ store, clock });
  const roads = await openTownRoads();
  const now = clock.now().toISOString();
  const today = dayOf(now);
  const firstDay = addDays(today, -HISTORY_DAYS);

  await store.writeBusiness(users.owner.businessId, async business => {
    const shop = createShop({ store: business.store, users, roads, today });
    const run = createRunner(business, users, now);
    await run(openShop(shop, firstDay), timeAt(firstDay, '09:00'));
    shop.prices = await business.store.find('clientPrices');
    for (let day = addDays(firstDay, 1); day < today; day = addDays(day, 1)) {
      if (weekdayOf(day) !== SUNDAY) {
        await livePastDay(shop, run, day);
      }
    }
    await liveToday(shop, run, now);
  });
  await roads.close();
}
