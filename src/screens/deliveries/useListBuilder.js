import { likelyCrew } from '@dalguji/core/deliveries/crew.js';
import { draftOf } from '@dalguji/core/deliveries/drafts.js';
import { isPending } from '@dalguji/core/deliveries/stops.js';
import { MAX_STOPS } from '@dalguji/core/routing/limits.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, useConfirm } from '../../components/index.js';
import { newId } from '../../db/newId.js';
import { possibleDrivers, waitingOrders } from '../../db/queries/deliveries.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { useDeparture } from './useDeparture.js';
import { useRouter } from './useRouter.js';
import { useTimedDraft } from './useTimedDraft.js';

const orderIdsOf = draft => draft?.stops.map(stop => stop.orderId) ?? [];

/** Builds a new list for `firstDate`, or changes the saved `list`. */
export function useListBuilder({ list, firstDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const router = useRouter();
  const today = useToday();

  const [saved] = useState(
    () => list && draftOf(list, new Date().toISOString()),
  );
  const [id] = useState(() => saved?.id ?? newId());
  const [date, setDate] = useState(saved?.date ?? firstDate ?? today);
  const [driverId, setDriverId] = useState(saved?.driverId);
  const [orderIds, setOrderIds] = useState(orderIdsOf(saved));
  const [tab, setTab] = useState(saved ? 'route' : 'orders');
  const departure = useDeparture(date, saved);
  const leave = useLeaveGuard(orderIds.join() !== orderIdsOf(saved).join());

  const { data: drivers = [] } = useQuery(possibleDrivers, { date });
  const waiting = useQuery(waitingOrders, { date, today });
  const candidates = [
    ...(list?.stops.filter(isPending) ?? []),
    ...(waiting.data ?? []),
  ];

  const [draft, setRouted] = useTimedDraft(
    {
      ...saved,
      ...departure.fields,
      id,
      date,
      driverId: driverId ?? likelyCrew(drivers)[0]?.id,
      stops: orderIds.flatMap(
        orderId => candidates.find(order => order.orderId === orderId) ?? [],
      ),
    },
    { shown: tab !== 'orders' },
  );

  async function choose(wantedIds) {
    setOrderIds(wantedIds.slice(0, MAX_STOPS));
    const wantsToSplit =
      wantedIds.length > MAX_STOPS &&
      (await confirm({
        title: t('deliveries.full.title', { max: MAX_STOPS }),
        message: t('deliveries.full.message'),
        confirmLabel: t('deliveries.full.split'),
        cancelLabel: t('deliveries.full.keep', { max: MAX_STOPS }),
      }));
    if (wantsToSplit) {
      leave(() => navigation.replace('PlanDay', { date }));
    }
  }

  async function optimise() {
    const start = await departure.requireStart();
    if (start) {
      const best = await router.optimisedAfterNext({ ...draft, start });
      setRouted(best);
      setOrderIds(orderIdsOf(best));
      setTab(tab === 'map' ? 'map' : 'route');
    }
  }

  async function save() {
    await router.save([draft.route ? draft : await router.timed(draft)]);
    showToast(t('deliveries.saved'));
    leave(
      saved
        ? navigation.goBack
        : () => navigation.popTo('Deliveries', { date }),
    );
  }

  return {
    draft,
    orderIds: orderIdsOf(draft),
    candidates: { ...waiting, rows: candidates },
    drivers,
    departure,
    tab,
    setTab,
    setDate,
    setDriverId,
    choose,
    optimise,
    save,
  };
}
