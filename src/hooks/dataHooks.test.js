import { act, waitFor } from '@testing-library/react-native';
import { aClient, aProduct } from '../../test/builders.js';
import { renderScreen } from '../../test/renderScreen.js';
import { useDraft } from './useDraft.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useQuery } from './useQuery.js';

const products = (db, { limit } = {}) =>
  db.store.find('products', {}, { limit });

async function renderLoaded(useHook, options) {
  const hook = {};
  function Probe() {
    hook.current = useHook();
    return null;
  }
  const { db } = await renderScreen(Probe, options);
  await waitFor(() => expect(hook.current.loading).toBe(false));
  const perform = (op, payload) => act(() => db.perform(op, payload));
  return { hook, db, perform };
}

test('a query follows what is saved', async () => {
  const { hook, perform } = await renderLoaded(() => useQuery(products));

  await perform('saveProducts', { products: [aProduct()] });

  await waitFor(() => expect(hook.current.data).toHaveLength(1));
});

test('a change elsewhere leaves a query’s answer the very same object', async () => {
  const { hook, perform } = await renderLoaded(() => useQuery(products));
  const before = hook.current.data;

  await perform('saveClients', { clients: [aClient()] });

  expect(hook.current.data).toBe(before);
});

test('a paged list grows until it holds every row', async () => {
  const seed = ({ store }) =>
    store.insert(
      'products',
      Array.from({ length: 70 }, () => aProduct()),
    );
  const { hook } = await renderLoaded(() => usePagedQuery(products), { seed });
  expect(hook.current.rows).toHaveLength(40);

  act(() => hook.current.loadMore());

  await waitFor(() => expect(hook.current.rows).toHaveLength(70));
});

test('a draft is in the database as soon as it is saved', async () => {
  const { hook, db } = await renderLoaded(() => useDraft('sale'));

  await hook.current.save({ note: '반쯤 쓴' });

  expect(await db.drafts.get('sale')).toEqual({ note: '반쯤 쓴' });
});
