import { Problem } from '@dalguji/core/Problem.js';
import { endSession, openSession } from '../../server/src/auth/sessions.js';
import { readSyncState } from '../../src/sync/syncState.js';
import { aPhoneFor } from '../sync/syncedPhone.js';
import { deskOf } from './desk.js';
import { createMortalDatabase, Killed } from './mortalDatabase.js';
import { OFFICE_WORK, OWNER_WORK } from './officeWork.js';
import { ROUND_WORK } from './roundWork.js';

const HOUR_MS = 60 * 60 * 1000;
const CLOCK_ERRORS_IN_HOURS = [0, 0, 0, -0.1, 9, -30, 72, -24 * 400];

const WORK_BY_ROLE = {
  owner: [...OWNER_WORK, ...OFFICE_WORK, ...ROUND_WORK],
  office: [...OFFICE_WORK, ...ROUND_WORK],
  driver: ROUND_WORK,
};

/** Someone with a phone, whose every saved action goes into the run's journal. */
export async function anEmployee({ server, chance, journal }, user) {
  const signIn = () => openSession(server, { email: user.email, user });
  const database = await createMortalDatabase();
  let clockErrorMs = 0;
  const clock = {
    now: () => new Date(server.clock.now().getTime() + clockErrorMs),
  };
  const phone = await aPhoneFor(
    server,
    { user, token: await signIn() },
    { database, clock },
  );

  async function perform(op, payloadFrom) {
    await phone.perform(op, await payloadFrom(deskOf(phone, chance)));
    const [row] = await database.inspect(
      'SELECT * FROM outbox ORDER BY seq DESC LIMIT 1',
    );
    journal.noteAction(row);
  }

  /** A user shrugs off a failure, and signs in again on a 401. True if it worked. */
  async function copingWith(work) {
    try {
      await work();
      return true;
    } catch (error) {
      if (!(error instanceof Problem || error instanceof Killed)) {
        throw error;
      }
      if (error.status === 401) {
        phone.token = await signIn();
      }
      return false;
    }
  }

  async function doAnyWork() {
    const { cursor, ready } = await readSyncState(phone.db.all);
    // A half-loaded phone shows only its progress.
    if (!ready) {
      return;
    }
    const choices = WORK_BY_ROLE[cursor.role];
    await perform(
      ...chance.weighted(choices.map(([weight, ...work]) => [weight, work])),
    );
  }

  return {
    user,
    phone,
    perform: (op, payloadFrom) => copingWith(() => perform(op, payloadFrom)),
    work: () => copingWith(doAnyWork),
    sync: line => copingWith(() => phone.sync(line).finally(line.finished)),
    loseSession: () => endSession(server.store, phone.token),
    dispose: database.dispose,

    setClockWrong() {
      clockErrorMs = chance.pick(CLOCK_ERRORS_IN_HOURS) * HOUR_MS;
    },

    async killDuring(work) {
      database.killAfter(chance.below(40));
      await work();
      await phone.launch();
    },
  };
}
