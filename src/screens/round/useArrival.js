import { ONE } from '@dalguji/core/amounts.js';
import { dayOf } from '@dalguji/core/days.js';
import { doorSale } from '@dalguji/core/deliveries/doorSale.js';
import { useState } from 'react';
import { newId } from '../../db/newId.js';
import { stopAtDoor } from '../../db/queries/round.js';
import { useDb } from '../../hooks/useDb.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useKeepFile } from '../../hooks/useKeepFile.js';
import { usePermission } from '../../hooks/usePermission.js';
import { useQuery } from '../../hooks/useQuery.js';

/**
 * What happens at one door. Every entry goes to the `kept` draft at once, so
 * leaving the screen or losing the app loses nothing.
 */
export function useArrival(stopId, kept) {
  const db = useDb();
  const { camera } = useDevice();
  const askForCamera = usePermission('camera');
  const keepFile = useKeepFile();
  const [entered, setEntered] = useState(
    () => kept.draft ?? { saleId: newId(), quantities: {} },
  );
  const [wasTried, setTried] = useState(false);
  const query = useQuery(stopAtDoor, {
    stopId,
    addedIds: Object.keys(entered.quantities),
  });
  const stop = query.data;
  const sale = stop && doorSale(stop, entered);

  function enter(change) {
    const next = { ...entered, ...change };
    setEntered(next);
    kept.save(next);
  }

  const setQty = (productId, qty) =>
    enter({ quantities: { ...entered.quantities, [productId]: qty ?? 0 } });

  function addProduct({ id }) {
    const line = sale.lines.find(({ productId }) => productId === id);
    setQty(id, (line?.qty ?? 0) + ONE);
  }

  async function takePhoto() {
    const photo = (await askForCamera()) && (await camera.takePhoto());
    if (photo) {
      enter({
        photoFileId: await keepFile({ ...photo, docId: entered.saleId }),
      });
    }
  }

  /** The first thing that stops the sale, if any. From now on `problems` has them all. */
  function check() {
    setTried(true);
    return Object.values(sale.problems).find(Boolean);
  }

  async function complete() {
    const date = dayOf(Date.now());
    await db.perform('completeStop', {
      stopId,
      clientId: stop.clientId,
      orderId: stop.orderId,
      sale: {
        id: entered.saleId,
        date,
        provisionalNumber: await db.nextProvisionalNumber(date),
        previousBalance: stop.balance,
        lines: sale.handedOver,
        payment: sale.payment,
        signature: entered.signature,
        photoFileId: entered.photoFileId,
      },
    });
    await kept.clear();
  }

  async function fail(reason) {
    await db.perform('failStop', { stopId, reason });
    await kept.clear();
  }

  const problems = wasTried && sale ? sale.problems : {};
  return {
    query,
    stop,
    sale,
    entered,
    problems,
    enter,
    setQty,
    addProduct,
    takePhoto,
    check,
    complete,
    fail,
  };
}
