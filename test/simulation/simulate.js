// A business's day under every fault we know of, on the app's real database and
// sync code and the real server. docs/sync.md says what it does and checks.
import { dayOf } from '@dalguji/core/days.js';
import { collections } from '@dalguji/core/schema/index.js';
import { addEmployee } from '../../dev/demo/addEmployee.js';
import { foundBusiness } from '../../server/src/accounts/founding.js';
import {
  anEmail,
  BUSINESS_DETAILS,
  startServer,
} from '../server/startServer.js';
import { aPhoneFor } from '../sync/syncedPhone.js';
import { createChance } from './chance.js';
import { checkBooks } from './checkBooks.js';
import { checkCatalog } from './checkCatalog.js';
import { checkOutcomes } from './checkOutcomes.js';
import { checkPhone } from './checkPhone.js';
import { anEmployee } from './employee.js';
import { eventsOf, restoreByStep } from './events.js';
import { createJournal } from './journal.js';
import { createNetwork } from './network.js';
import { aList, anOrder, newClient, newProduct } from './officeWork.js';

const STEPS = 200;
const STEP_MS = 10 * 60 * 1000;
const START = Date.parse('2027-01-08T09:00:00+09:00');

// Small, so that most pulls have several pages for things to happen between.
const PAGE_ROWS = 40;

async function hireTeam(run) {
  const owner = await foundBusiness(run.server, {
    ...BUSINESS_DETAILS,
    email: anEmail(),
  });
  const team = [await anEmployee(run, owner)];
  for (const role of ['office', 'driver', 'driver', 'driver']) {
    const member = {
      businessId: owner.businessId,
      email: anEmail(),
      displayName: `${role} ${team.length}`,
      role,
    };
    team.push(await anEmployee(run, await addEmployee(run.server, member)));
  }
  return team;
}

async function syncEveryone({ team, network }) {
  for (const employee of team) {
    await employee.sync(network.aGoodLine());
  }
}

async function openShop(run) {
  const [owner] = run.team;
  await owner.sync(run.network.aGoodLine());
  for (let count = 0; count < 4; count += 1) {
    await owner.perform('saveProducts', newProduct);
    await owner.perform('saveClients', newClient);
    await owner.perform('addOrder', anOrder);
    await owner.perform('addOrder', anOrder);
    await owner.perform('saveLists', aList);
  }
  await owner.sync(run.network.aGoodLine());
}

// A lost session costs a round, and the last push needs one more to reach everybody.
async function comeToRest(run) {
  const [owner, ...employees] = run.team;
  await syncEveryone(run);
  await syncEveryone(run);
  for (const { user } of employees) {
    await owner.perform('setActive', () => ({ id: user.id, active: true }));
  }
  await syncEveryone(run);
}

const readBooks = ({ store }, businessId) =>
  store.readBusiness(businessId, async business => {
    const books = {};
    for (const collection of Object.keys(collections)) {
      books[collection] = await business.store.find(collection);
    }
    return { books, epoch: business.epoch };
  });

async function check({ server, team, journal }) {
  const { books, epoch } = await readBooks(server, team[0].user.businessId);
  for (const { phone } of team) {
    await checkPhone(phone, { books, today: dayOf(server.clock.now()) });
  }
  checkOutcomes(journal, { books, epoch });
  checkCatalog(journal, books);
  checkBooks(books);
}

// A later reload would wipe the evidence, so phones are also checked on the way.
async function spotCheck({ server, chance, network, team }) {
  const { sync, phone, user } = chance.pick(team);
  if (await sync(network.aGoodLine())) {
    const { books } = await readBooks(server, user.businessId);
    await checkPhone(phone, { books, today: dayOf(server.clock.now()) });
    checkBooks(books);
  }
}

async function playSteps(run, passTime) {
  const { server, chance, team } = run;
  const tablet = await aPhoneFor(
    server,
    await server.signIn(team[0].user.email),
  );
  const planned = chance.happens(0.5)
    ? restoreByStep({ chance, steps: STEPS }, tablet)
    : {};
  const events = [...eventsOf(run), [12, () => spotCheck(run)]];
  for (let step = 0; step < STEPS; step += 1) {
    passTime();
    await planned[step]?.();
    await chance.weighted(events)();
  }
  await tablet.db.close();
}

/**
 * Plays one seed in a new business of `store`, and throws if anything is wrong
 * at rest. Gives the run's journal. `tamper(phone)` is for planting a fault.
 */
export async function simulate(store, seed, { tamper } = {}) {
  let now = START;
  const clock = { now: () => new Date(now) };
  const server = await startServer({ store, clock, pageRows: PAGE_ROWS });
  const run = { server, chance: createChance(seed), journal: createJournal() };
  try {
    run.network = createNetwork(run);
    run.team = await hireTeam(run);
    await Promise.all(run.team.map(({ phone }) => tamper?.(phone)));
    await openShop(run);
    await playSteps(run, () => (now += STEP_MS));
    await comeToRest(run);
    await check(run);
    return run.journal;
  } finally {
    await server.stop();
    await Promise.all((run.team ?? []).map(employee => employee.dispose()));
  }
}
