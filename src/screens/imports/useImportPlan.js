import { groupOrders } from '@dalguji/core/imports/groupOrders.js';
import { MAX_FILE_NAME_LENGTH } from '@dalguji/core/imports/orderImports.js';
import { newAliases, newLayouts } from '@dalguji/core/imports/preview.js';
import { useMemo, useState } from 'react';
import { newId } from '../../db/newId.js';
import { ordersAlreadyThere } from '../../db/queries/imports.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useQuery } from '../../hooks/useQuery.js';

const NO_ORDERS = { ready: [], toFix: [] };

function reachOf({ ready }) {
  const days = ready.map(row => row.value.date).sort();
  const clientIds = [...new Set(ready.map(row => row.value.client.id))];
  return {
    clientIds,
    from: days[0] ?? null,
    to: days[days.length - 1] ?? null,
  };
}

/** The orders that a preview's rows make, beside those that are there already. */
function useOrderGroups(preview) {
  const [keepRepeats, setKeepRepeats] = useState(false);
  const reach = useMemo(() => reachOf(preview), [preview]);
  const { data: existing, loading } = useQuery(ordersAlreadyThere, reach);
  const groups = useMemo(
    () =>
      groupOrders(existing ? preview : NO_ORDERS, { existing, keepRepeats }),
    [preview, existing, keepRepeats],
  );
  return { ...groups, loading, keepRepeats, setKeepRepeats };
}

/** What confirming a preview would save, and `save`, which tells what it did. */
export function useImportPlan({ kindName, kind, catalog, preview }) {
  const perform = usePerform();
  const isOrders = kindName === 'orders';
  const groups = useOrderGroups(isOrders ? preview : NO_ORDERS);
  const items = isOrders ? groups.orders : preview.ready;

  async function saveOrders() {
    const names = preview.files
      .filter(file => file.state === 'read')
      .map(file => file.name);
    const saved = {
      id: newId(),
      fileName: names.join(', ').slice(0, MAX_FILE_NAME_LENGTH),
    };
    const orders = items.map(({ client, date, lines, note }) => ({
      id: newId(),
      clientId: client.id,
      deliveryDate: date,
      lines,
      note,
    }));
    await perform('importOrders', { ...saved, orders });
    return {
      undoable: { ...saved, orderCount: orders.length },
      firstDay: items.map(order => order.date).sort()[0],
    };
  }

  async function saveRecords() {
    const records = kind.recordsOf(
      items.map(row => row.value),
      { catalog, newId },
    );
    await perform('importRecords', { kind: kindName, records });
  }

  async function save() {
    const aliases = newAliases(preview);
    const layouts = newLayouts(preview, catalog).map(layout => ({
      ...layout,
      kind: kindName,
    }));
    if (aliases.length + layouts.length > 0) {
      await perform('rememberSheets', { aliases, layouts });
    }
    const outcome = await (isOrders ? saveOrders() : saveRecords());
    return {
      ...outcome,
      count: items.length,
      skippedCount: preview.toFix.length,
    };
  }

  return { ...groups, isOrders, items, save };
}
