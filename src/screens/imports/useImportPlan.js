import { newAliases, newLayouts } from '@dalguji/core/imports/preview.js';
import { newId } from '../../db/newId.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useOrderPlan } from './orders/useOrderPlan.js';

const NO_ORDERS = { files: [], ready: [], toFix: [] };

/** What confirming a preview would save, and `save`, which tells what it did. */
export function useImportPlan({ kindName, kind, catalog, preview }) {
  const perform = usePerform();
  const isOrders = kindName === 'orders';
  const orderPlan = useOrderPlan(isOrders ? preview : NO_ORDERS);

  async function saveRecords() {
    const values = preview.ready.map(row => row.value);
    const records = kind.recordsOf(values, { catalog, newId });
    await perform('importRecords', { kind: kindName, records });
  }

  const plan = isOrders
    ? orderPlan
    : {
        ...orderPlan,
        fresh: preview.ready,
        count: preview.ready.length,
        save: saveRecords,
      };

  async function rememberAnswers() {
    const aliases = newAliases(preview);
    const layouts = newLayouts(preview, catalog).map(layout => ({
      ...layout,
      kind: kindName,
    }));
    if (aliases.length + layouts.length > 0) {
      await perform('rememberSheets', { aliases, layouts });
    }
  }

  async function save() {
    await rememberAnswers();
    const outcome = await plan.save();
    return {
      ...outcome,
      count: plan.count,
      skippedCount: preview.toFix.length,
    };
  }

  return { ...plan, save };
}
