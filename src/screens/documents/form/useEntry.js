import { DIRECTION_OF } from '@dalguji/core/books/kinds.js';
import { Problem } from '@dalguji/core/Problem.js';
import { useNavigation } from '@react-navigation/native';
import { clientBalance } from '../../../db/queries/figures.js';
import { productsByIds, scannedProduct } from '../../../db/queries/products.js';
import { newId } from '../../../db/newId.js';
import { useDb } from '../../../hooks/useDb.js';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard.js';
import { usePerform } from '../../../hooks/usePerform.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { useToday } from '../../../hooks/useToday.js';
import { useZodForm } from '../../../hooks/useZodForm.js';
import { problemText } from '../../../i18n/problemText.js';
import { priceKindOf, repriced, withChange, withProduct } from './formLines.js';

const BLANK = {
  clientId: null,
  lines: [],
  note: '',
  method: 'credit',
  amount: null,
  amountTyped: false,
};

const textOf = error =>
  error?.message && problemText(error.message, 'common.invalid');

/** What the forms for sales, purchases and returns share: a client, lines and a payment. */
export function useEntry({ kind, rules, start }) {
  const navigation = useNavigation();
  const db = useDb();
  const perform = usePerform();
  const form = useZodForm(rules, { ...BLANK, date: useToday(), ...start });
  const { errors, isDirty, isSubmitted } = form.formState;
  const values = form.watch();
  const leave = useLeaveGuard(
    isDirty && values.lines.some(line => line.qty > 0),
  );

  const direction = DIRECTION_OF[kind];
  const priceKind = priceKindOf(kind);
  const account = { clientId: values.clientId, direction };
  const pricing = { clientId: values.clientId, priceKind };
  const balances = useQuery(clientBalance, { clientId: values.clientId });
  const isKnown = values.clientId && !balances.loading;
  const balance = isKnown ? balances.data?.[direction] : undefined;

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
    const found = await scannedProduct(db, { code });
    if (!found || found.archived) {
      throw new Problem('documents.noSuchBarcode', { code });
    }
    const [product] = await productsByIds(db, { ...pricing, ids: [found.id] });
    addProduct(product);
  }

  async function setClient(clientId) {
    const ids = lines().map(line => line.productId);
    const products = await productsByIds(db, { ids, clientId, priceKind });
    set({ clientId, lines: repriced(lines(), products) });
  }

  async function post(op, payload) {
    const id = newId();
    await perform(op, {
      ...payload,
      id,
      previousBalance: balance,
      provisionalNumber: await db.nextProvisionalNumber(payload.date),
    });
    leave(() => navigation.replace('Document', { docId: id, saved: true }));
  }

  return {
    kind,
    account,
    pricing,
    form,
    values,
    balance,
    errors: {
      any: Object.keys(errors).length > 0,
      client: textOf(errors.clientId),
      lines: textOf(errors.lines?.root ?? errors.lines),
      line: index => textOf(errors.lines?.[index]?.qty),
      amount: textOf(errors.payment?.amount),
    },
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
