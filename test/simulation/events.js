import { backupsOf } from '../sync/team.js';

/** What can happen next in a run, as [weight, event]. */
export function eventsOf({ chance, network, team }) {
  const [owner, clerk] = team;
  const anyone = () => chance.pick([owner, clerk, ...team]);
  const anyEmployee = () => chance.pick(team.slice(1));

  function syncAmidOtherWork() {
    const employee = anyone();
    const others = team.filter(other => other !== employee);
    async function meanwhile() {
      if (chance.happens(0.1)) {
        await employee.work();
      }
      if (chance.happens(0.05)) {
        await chance.pick(others).sync(network.aBadLine());
      }
    }
    return employee.sync(network.aBadLine(meanwhile));
  }

  function killAnApp() {
    const employee = anyone();
    const sync = () => employee.sync(network.aBadLine());
    return employee.killDuring(chance.pick([employee.work, sync, sync]));
  }

  const changeARole = () =>
    owner.perform('setRole', () => ({
      id: anyEmployee().user.id,
      role: chance.pick(['owner', 'office', 'driver', 'driver']),
    }));

  const changeAccess = () =>
    owner.perform('setActive', () => ({
      id: anyEmployee().user.id,
      active: chance.happens(0.5),
    }));

  return [
    [110, () => anyone().work()],
    [55, syncAmidOtherWork],
    [14, killAnApp],
    [8, network.deliverStraggler],
    [5, () => anyone().setClockWrong()],
    [4, () => anyone().loseSession()],
    [2, changeARole],
    [2, changeAccess],
  ];
}

/** A backup and, some steps later, its restore from a second phone of the owner's. */
export function restoreByStep({ chance, steps }, ownersTablet) {
  const { backUp, restore } = backupsOf(ownersTablet);
  const backupStep = chance.below(steps / 2);
  let backupId;
  return {
    async [backupStep]() {
      backupId = await backUp();
    },
    [backupStep + chance.between(1, 20)]: () => restore(backupId),
  };
}
