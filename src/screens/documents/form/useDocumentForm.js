import { overLimitBy } from '@dalguji/core/books/ledger/aging.js';
import { priceLines } from '@dalguji/core/books/lines.js';
import { useTranslation } from 'react-i18next';
import { showToast, useConfirm } from '../../../components/index.js';
import { stockOnHand } from '../../../db/queries/figures.js';
import { usePerform } from '../../../hooks/usePerform.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { priceSourceOf, shortOf } from './formLines.js';
import { amountPaid, documentRules } from './formRules.js';
import { useEntry } from './useEntry.js';

const POSTING_OPS = { sale: 'postSale', purchase: 'postPurchase' };

async function saleLimits(db, { clientId, productIds, freedLines = [] }) {
  const onHand = await stockOnHand(db, { productIds });
  for (const { productId, qty } of freedLines) {
    if (productId in onHand) {
      onHand[productId] += qty;
    }
  }
  return { client: await db.store.get('clients', clientId), onHand };
}

/** What a sale is warned about. Neither warning stops it. */
function useSaleWarnings({ kind, values, balance = 0 }, total) {
  const { clientId, lines, replaces } = values;
  const productIds = lines.map(line => line.productId);
  const { data } = useQuery(saleLimits, {
    clientId,
    productIds,
    freedLines: replaces?.lines,
  });
  const { client, onHand } = (kind === 'sale' && data) || {};
  const paid = values.method === 'credit' ? 0 : amountPaid(values, total);
  return {
    creditLimit: client?.creditLimit,
    overLimit: client ? overLimitBy(balance + total - paid, client) : 0,
    shortOn: line => shortOf(lines, line.productId, onHand),
  };
}

export function useDocumentForm(start) {
  const { t } = useTranslation();
  const perform = usePerform();
  const confirm = useConfirm();
  const entry = useEntry(documentRules, start);
  const { form, values, post, leave } = entry;
  const { id, kind, draftId, copyOf } = values;
  const totals = priceLines(values.lines);
  const warnings = useSaleWarnings(entry, totals.total);

  function save(fields) {
    const keepPrices = values.lines
      .filter(line => priceSourceOf(line) === 'kept')
      .map(line => line.productId);
    const op = copyOf ? 'correctDocument' : POSTING_OPS[kind];
    return post(op, {
      ...fields,
      kind,
      draftId,
      correctsId: copyOf,
      keepPrices,
    });
  }

  async function saveDraft(fields) {
    await perform('saveDraft', { ...fields, kind, id: draftId ?? id });
    showToast(t('documents.form.draftSaved'));
    await leave();
  }

  async function discardDraft() {
    const title = t('documents.form.discardTitle');
    if (
      await confirm({ title, confirmLabel: t('common.delete'), danger: true })
    ) {
      await perform('discardDraft', { id: draftId });
      await leave();
    }
  }

  return {
    entry,
    totals,
    warnings,
    save: form.handleSubmit(save),
    saveDraft: form.handleSubmit(saveDraft),
    discardDraft,
  };
}
