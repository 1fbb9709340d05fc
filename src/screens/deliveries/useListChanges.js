import {
  draftOf,
  withOrders,
  withoutOrders,
} from '@dalguji/core/deliveries/drafts.js';
import { isPending } from '@dalguji/core/deliveries/stops.js';
import { Problem } from '@dalguji/core/Problem.js';
import { MAX_STOPS } from '@dalguji/core/routing/limits.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast, useConfirm } from '../../components/index.js';
import { newId } from '../../db/newId.js';
import { listsOfDay, listWithStops } from '../../db/queries/deliveries.js';
import { useDb } from '../../hooks/useDb.js';
import { useRouter } from './useRouter.js';

// A van that set out offline is still planned, as far as the office knows.
const mayHaveLeft = ({ state, departAt }) =>
  state !== 'planned' || Date.parse(departAt) <= Date.now();

/** What the office can do with a saved list's pending stops. */
export function useListChanges(list) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const db = useDb();
  const router = useRouter();

  const toDraft = saved => draftOf(saved, new Date().toISOString());

  /** The driver's open list of that day if it has room, or else a new one. */
  async function listOfDriver(driverId, room) {
    const open = (await listsOfDay(db, list)).find(
      other =>
        other.driverId === driverId &&
        other.state !== 'closed' &&
        other.pendingCount + room <= MAX_STOPS,
    );
    if (open) {
      return toDraft(await listWithStops(db, { listId: open.id }));
    }
    const { date, start, departAt, returnToStart, resume } = toDraft(list);
    return {
      id: newId(),
      date,
      driverId,
      start,
      departAt: resume?.departAt ?? departAt,
      returnToStart,
      stops: [],
    };
  }

  /** The list, and those of the stops still on it: a sync may have come during a question. */
  async function readAgain(chosen) {
    const current = await listWithStops(db, { listId: list.id });
    const ids = chosen.map(stop => stop.stopId);
    const stops = (current?.stops ?? []).filter(
      stop => isPending(stop) && ids.includes(stop.stopId),
    );
    if (stops.length === 0) {
      throw new Problem('deliveries.nothingToMove');
    }
    return { current, stops };
  }

  async function saveWithout({ current, stops }, otherDrafts) {
    const rest = withoutOrders(
      toDraft(current),
      stops.map(stop => stop.orderId),
    );
    await router.save([...otherDrafts, await router.timed(rest)]);
    if (stops.length === current.stopCount) {
      navigation.goBack();
    }
  }

  async function handOver(chosen, driverId) {
    const name = list.driverName;
    const isSure =
      !mayHaveLeft(list) ||
      (await confirm({
        title:
          list.state === 'planned'
            ? t('deliveries.handOver.mayHaveLeft', { name })
            : t('deliveries.handOver.onTheRoad', { name }),
        message: t('deliveries.handOver.callFirst'),
        confirmLabel: t('deliveries.handOver.confirm'),
      }));
    if (!isSure) {
      return;
    }
    const { current, stops } = await readAgain(chosen);
    const target = await listOfDriver(driverId, stops.length);
    await saveWithout({ current, stops }, [
      await router.optimisedAfterNext(withOrders(target, stops)),
    ]);
    showToast(t('deliveries.handOver.done', { count: stops.length }));
  }

  async function takeOff(stops) {
    const isSure = await confirm({
      title: t('deliveries.takeOff.title', { count: stops.length }),
      message: t('deliveries.takeOff.message'),
      confirmLabel: t('deliveries.takeOff.confirm'),
      danger: true,
    });
    if (isSure) {
      await saveWithout(await readAgain(stops), []);
    }
  }

  return { handOver, takeOff };
}
