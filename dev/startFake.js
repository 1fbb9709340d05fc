// `npm run dev:fake`: the same server on a memory store, with no PostgreSQL.
import { systemClock } from '../server/src/systemClock.js';
import { seedDemo } from './demo/seedDemo.js';
import { createFakeStore } from './fake/store.js';
import { runDevelopment } from './runDevelopment.js';
import { createMemoryAddressBook } from './town/memoryAddressBook.js';

await runDevelopment(async () => {
  console.log('Seeding the demo wholesaler in memory…');
  const store = createFakeStore();
  await seedDemo({ store, clock: systemClock });
  return { store, addressBook: createMemoryAddressBook() };
});
