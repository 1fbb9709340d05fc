import { screen, fireEvent } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen.js';
import {
  Screen,
  Button,
  PagedList,
  ListRow,
  SwipeToDelete,
} from '../components/index.js';
import { usePagedQuery } from '../hooks/usePagedQuery.js';
const q = db => db.all('select * from products');
function S({ navigation }) {
  return (
    <Screen
      title="x"
      scroll={false}
      footer={
        <Button
          label="Go"
          onPress={() => navigation.replace('Order', { a: 1 })}
        />
      }
    >
      <PagedList
        query={usePagedQuery(q, {})}
        empty={{ title: 'e' }}
        renderRow={r => (
          <SwipeToDelete label="d">
            <ListRow title={r.name} />
          </SwipeToDelete>
        )}
      />
    </Screen>
  );
}
test('x', async () => {
  const { route, db } = await renderScreen(S, {
    seed: async ({ add }) => {
      await add('products', { name: '쌀' });
    },
  });
  await screen.findByText('쌀');
  fireEvent.press(screen.getByText('Go'));
  expect(route()).toEqual({ name: 'Order', params: { a: 1 } });
  expect(await db.all('select * from products')).toHaveLength(1);
});
