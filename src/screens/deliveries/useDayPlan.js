import {
  routeRequestOf,
  withOrders,
  withoutOrders,
  withRoute,
} from '@dalguji/core/deliveries/drafts.js';
import { Problem } from '@dalguji/core/Problem.js';
import { MAX_PLAN_STOPS, MAX_STOPS } from '@dalguji/core/routing/limits.js';
import { useState } from 'react';
import { planDay } from '../../api/roads.js';
import { newId } from '../../db/newId.js';
import { useApi } from '../../hooks/useApi.js';
import { useRouter } from './useRouter.js';

/** A day's plan while it is looked over: {drafts, unplaced, startOffMap}, or null before there is one. */
export function useDayPlan() {
  const api = useApi();
  const router = useRouter();
  const [plan, setPlan] = useState(null);

  async function make({ date, orders, driverIds, departure }) {
    const day = { ...departure, date, stops: orders.slice(0, MAX_PLAN_STOPS) };
    const drivers = driverIds.map(id => ({ id }));
    const { routes, unplaced, startOffMap } = await planDay(api, {
      ...routeRequestOf(day),
      drivers,
    });
    const overLimit = orders
      .slice(MAX_PLAN_STOPS)
      .map(order => ({ ...order, reason: 'deliveries.overPlanLimit' }));
    setPlan({
      startOffMap,
      drafts: routes.map(({ driverId, ...route }) =>
        withRoute({ ...day, id: newId(), driverId }, route),
      ),
      unplaced: [
        ...unplaced.map(({ id, reason }) => ({
          ...orders.find(order => order.orderId === id),
          reason,
        })),
        ...overLimit,
      ],
    });
  }

  /** Gives a stop to a driver, or to none, and routes the lists that change. */
  async function move(stop, driverId) {
    const isMoving = other => other.orderId === stop.orderId;
    function afterMove(draft) {
      if (draft.stops.some(isMoving)) {
        return router.optimised(withoutOrders(draft, [stop.orderId]));
      }
      return draft.driverId === driverId
        ? router.optimised(withOrders(draft, [stop]))
        : draft;
    }

    const target = plan.drafts.find(draft => draft.driverId === driverId);
    if (target?.stops.length >= MAX_STOPS) {
      throw new Problem('deliveries.listFull');
    }
    const others = plan.unplaced.filter(order => !isMoving(order));
    setPlan({
      ...plan,
      drafts: await Promise.all(plan.drafts.map(afterMove)),
      unplaced: driverId
        ? others
        : [...others, { ...stop, reason: 'deliveries.takenOff' }],
    });
  }

  const lists = plan?.drafts.filter(draft => draft.stops.length > 0) ?? [];

  return {
    plan,
    lists,
    make,
    move,
    discard: () => setPlan(null),
    save: () => router.save(lists),
  };
}
