import { ONE } from '@dalguji/core/amounts.js';
import { priceLines } from '@dalguji/core/books/lines.js';
import { hasLines, mergeLines } from '@dalguji/core/orders/lines.js';
import { addOrder } from '@dalguji/core/orders/orders.js';
import { Problem } from '@dalguji/core/Problem.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showToast } from '../../components/index.js';
import { newId } from '../../db/newId.js';
import { orderOffer } from '../../db/queries/orderEntry.js';
import { scannedProductId } from '../../db/queries/products.js';
import { useDb } from '../../hooks/useDb.js';
import { useHalfEntered } from '../../hooks/useHalfEntered.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useZodForm } from '../../hooks/useZodForm.js';

const NO_OFFER = { products: [], last: null, otherOrder: null };

const isOrdered = line => line.qty > 0;

const idsOf = lines => lines.map(line => line.productId);

// A line stepped down to zero stays on the screen, but is no part of the order.
const rules = z.preprocess(
  values => ({ ...values, lines: values.lines.filter(isOrdered) }),
  addOrder.payload,
);

/** The state of an order being entered, or edited if `start` has an `orderId`. */
export function useOrderForm(start) {
  const { t } = useTranslation();
  const db = useDb();
  const perform = usePerform();
  const [first] = useState(() => ({
    id: newId(),
    state: 'confirmed',
    ...start,
    note: start.note ?? '',
  }));
  const form = useZodForm(rules, first);
  const { isDirty, isSubmitted } = form.formState;
  const values = useWatch({ control: form.control });
  const isUnsaved =
    (isDirty || values.resumed) &&
    (values.lines.some(isOrdered) || values.note);
  const leave = useHalfEntered('orders', first.id, isUnsaved ? values : null);
  const { data: offer = NO_OFFER } = useQuery(orderOffer, {
    orderId: first.orderId,
    clientId: values.clientId,
    date: values.deliveryDate,
    firstIds: idsOf(first.lines),
    addedIds: idsOf(values.lines),
  });

  const set = (name, value) =>
    form.setValue(name, value, {
      shouldDirty: true,
      shouldValidate: isSubmitted,
    });
  const qtyOf = productId =>
    values.lines.find(line => line.productId === productId)?.qty ?? 0;
  const linesWith = (productId, qty) =>
    mergeLines([...form.getValues('lines'), { productId, qty }]);
  const addOne = productId => set('lines', linesWith(productId, ONE));
  const rows = offer.products.map(product => ({
    ...product,
    qty: qtyOf(product.id),
  }));

  const setQty = (productId, qty) =>
    set(
      'lines',
      linesWith(productId, 0).map(line =>
        line.productId === productId ? { productId, qty } : line,
      ),
    );

  const isRepeat =
    Boolean(offer.last) && hasLines(values.lines, offer.last.lines);

  function toggleRepeat() {
    const repeatedIds = idsOf(offer.last.lines);
    const others = values.lines.filter(
      line => !repeatedIds.includes(line.productId),
    );
    set('lines', isRepeat ? others : [...offer.last.lines, ...others]);
  }

  async function addScanned(code) {
    const productId = await scannedProductId(db, { code });
    if (!productId) {
      throw new Problem('documents.noSuchBarcode', { code });
    }
    addOne(productId);
  }

  async function save(order) {
    await perform(first.op, {
      ...order,
      id: first.orderId ?? order.id,
    });
    showToast(t('orders.form.saved', { date: order.deliveryDate }));
    await leave();
  }

  return {
    form,
    values,
    offer,
    rows,
    totals: priceLines(rows.filter(isOrdered)),
    set,
    setQty,
    isRepeat,
    toggleRepeat,
    addOne,
    addScanned,
    save: form.handleSubmit(save),
  };
}
