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

/** A form and `submit(onSaved)`, the handler that checks and saves it. */
function useCatalogForm({ collection, op, schema, whenInUse }, start) {
  const db = useDb();
  const perform = usePerform();
  const [defaults] = useState(() =>
    completeRow(collection, { id: newId(), ...start }),
  );
  const form = useZodForm(schema, defaults);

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
    });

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
