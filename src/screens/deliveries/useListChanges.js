import {
  draftOf,
  withOrders,
  withoutOrders,
} from '@dalguji/core/deliveries/drafts.js';
import { MAX_STOPS } from '@dalguji/core/routing/limits.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast, useConfirm } from '../../components/index.js';
import { newId } from '../../db/newId.js';
import { listsOfDay, listWithStops } from '../../db/queries/deliveries.js';
import { useDb } from '../../hooks/useDb.js';
import { useRouter } from './useRouter.js';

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

  async function saveWithout(stops, otherDrafts) {
    const rest = withoutOrders(
      toDraft(list),
      stops.map(stop => stop.orderId),
    );
    await router.save([...otherDrafts, await router.timed(rest)]);
    if (stops.length === list.stopCount) {
      navigation.goBack();
    }
  }

  async function handOver(stops, driverId) {
    const isSure =
      list.state === 'planned' ||
      (await confirm({
        title: t('deliveries.handOver.onTheRoad', { name: list.driverName }),
        message: t('deliveries.handOver.callFirst'),
        confirmLabel: t('deliveries.handOver.confirm'),
      }));
    if (!isSure) {
      return;
    }
    const target = await listOfDriver(driverId, stops.length);
    await saveWithout(stops, [
      await router.optimised(withOrders(target, stops)),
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
      await saveWithout(stops, []);
    }
  }

  return { handOver, takeOff };
}
