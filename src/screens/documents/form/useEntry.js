import { DIRECTION_OF } from '@dalguji/core/books/kinds.js';
import { Problem } from '@dalguji/core/Problem.js';
import { useNavigation } from '@react-navigation/native';
import { clientBalance } from '../../../db/queries/figures.js';
import {
  productsByIds,
  scannedProductId,
} from '../../../db/queries/products.js';
import { useDb } from '../../../hooks/useDb.js';
import { usePerform } from '../../../hooks/usePerform.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { errorTextsOf } from './formErrors.js';
import { priceKindOf, repriced, withChange, withProduct } from './formLines.js';
import { useKeptForm } from './useKeptForm.js';

const BLANK = {
  clientId: null,
  lines: [],
  note: '',
  method: 'credit',
  amount: null,
  amountTyped: false,
};

/** What was paid on a corrected document comes along if its copy is for another client. */
const movedPaymentOf = ({ clientId, paidBy, paidBefore }) =>
  paidBy && paidBy !== clientId ? paidBefore : 0;

/** A client's balance, with the payment that a correction moves and without what it `replaces`. */
function usePreviousBalance({ clientId, direction }, values) {
  const { replaces } = values;
  const { data, loading } = useQuery(clientBalance, { clientId });
  if (!clientId || loading || !data) {
    return undefined;
  }
  const replaced = replaces?.clientId === clientId ? replaces.total : 0;
  return data[direction] - replaced - movedPaymentOf(values);
}

/** What the forms for sales, purchases and returns share: a client, lines and a payment. */
export function useEntry(rules, start) {
  const navigation = useNavigation();
  const db = useDb();
  const perform = usePerform();
  const { form, values, leave } = useKeptForm(rules, { ...BLANK, ...start });
  const { errors, isSubmitted } = form.formState;

  const { id, kind } = values;
  const direction = DIRECTION_OF[kind];
  const priceKind = priceKindOf(kind);
  const account = { clientId: values.clientId, direction };
  const pricing = { clientId: values.clientId, priceKind };
  const balance = usePreviousBalance(account, values);

  const lines = () => form.getValues('lines');
  function set(changes) {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    if (isSubmitted) {
      form.trigger();
    }
  }

  const addProduct = product => set({ lines: withProduct(lines(), product) });

  async function addScanned(code) {
    const productId = await scannedProductId(db, { code });
    if (!productId) {
      throw new Problem('documents.noSuchBarcode', { code });
    }
    const [product] = await productsByIds(db, { ...pricing, ids: [productId] });
    addProduct(product);
  }

  async function setClient(clientId) {
    const ids = lines().map(line => line.productId);
    const products = await productsByIds(db, { ids, clientId, priceKind });
    set({ clientId, lines: repriced(lines(), products) });
  }

  async function post(op, payload) {
    await perform(op, {
      ...payload,
      id,
      previousBalance: balance,
      provisionalNumber: await db.nextProvisionalNumber(payload.date),
    });
    await leave(() =>
      navigation.replace('Document', { docId: id, saved: true }),
    );
  }

  return {
    kind,
    account,
    pricing,
    form,
    values,
    balance,
    movesPayment: movedPaymentOf(values) > 0,
    errors: errorTextsOf(errors, values.lines),
    set,
    setClient,
    addProduct,
    addScanned,
    changeLine: (index, change) =>
      set({ lines: withChange(lines(), index, change) }),
    removeLine: index =>
      set({ lines: lines().filter((_, at) => at !== index) }),
    post,
    leave,
  };
}
