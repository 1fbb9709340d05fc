import { clientFields } from '@dalguji/core/catalog/clients.js';
import { productFields } from '@dalguji/core/catalog/products.js';
import { completeRow } from '@dalguji/core/schema/completeRow.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { newId } from '../../db/newId.js';
import { fieldsInUse } from '../../db/queries/duplicates.js';
import { useDb } from '../../hooks/useDb.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { showProblem } from '../feedback/toast.js';

const blankAsZero = field => z.preprocess(value => value ?? 0, field);

const PRODUCT = {
  collection: 'products',
  op: 'saveProducts',
  schema: productFields.extend({
    buyPrice: blankAsZero(productFields.shape.buyPrice),
    reorderLevel: blankAsZero(productFields.shape.reorderLevel),
  }),
  whenInUse: { code: 'products.codeInUse', barcode: 'products.barcodeInUse' },
};

const CLIENT = {
  collection: 'clients',
  op: 'saveClients',
  schema: clientFields,
  whenInUse: { code: 'clients.codeInUse' },
};

// A change from another phone reaches the fields that were not touched here,
// so that saving a new name does not put an old price back.
const KEEP_WHAT_WAS_TYPED = {
  keepDirty: true,
  keepDirtyValues: true,
  keepErrors: true,
  keepIsSubmitted: true,
};

// The field at fault may be scrolled out of sight.
const askToCheck = () => showProblem('common.invalid');

/** A form and `submit(onSaved)`, the handler that checks and saves it. */
function useCatalogForm({ collection, op, schema, whenInUse }, start) {
  const db = useDb();
  const perform = usePerform();
  const [id] = useState(newId);
  const values = completeRow(collection, { id, ...start });
  const form = useZodForm(schema, values, {
    values,
    resetOptions: KEEP_WHAT_WAS_TYPED,
  });

  const submit = onSaved =>
    form.handleSubmit(async record => {
      const inUse = await fieldsInUse(db, {
        collection,
        record,
        fields: Object.keys(whenInUse),
      });
      for (const field of inUse) {
        form.setError(
          field,
          { message: whenInUse[field] },
          { shouldFocus: true },
        );
      }
      if (inUse.length === 0) {
        await perform(op, { [collection]: [record] });
        await onSaved(record);
      }
    }, askToCheck);

  return { form, submit };
}

export function useProductForm(start) {
  const { t } = useTranslation();
  return useCatalogForm(PRODUCT, {
    unit: t('products.usualUnit'),
    taxType: 'taxable',
    ...start,
  });
}

export const useClientForm = start =>
  useCatalogForm(CLIENT, { ...start, type: start?.type ?? 'customer' });
