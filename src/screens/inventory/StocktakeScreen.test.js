import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen.js';
import { StocktakeScreen } from './StocktakeScreen.js';

const tap = async text => fireEvent.press(await screen.findByText(text));

async function startAtPotatoes() {
  const app = await renderScreen(StocktakeScreen, {
    language: 'en',
    async seed({ add }) {
      await add('products', { name: '감자', code: 'A' });
      await add('products', { name: '양파', code: 'B' });
    },
  });
  await tap('감자');
  return app;
}

async function count(text) {
  fireEvent.changeText(await screen.findByLabelText('Counted'), text);
  await tap('Save and next');
}

test('a count sets the stock to what was typed', async () => {
  await startAtPotatoes();

  await count('7.5');

  expect(await screen.findByText('7.5 포')).toBeTruthy();
});

test('a saved count goes on to the next product, with an empty box', async () => {
  await startAtPotatoes();

  await count('7');
  await screen.findByRole('heading', { name: '양파' });

  expect(screen.getByLabelText('Counted')).toHaveDisplayValue('');
});

test('a product that is skipped is not counted as none', async () => {
  const { db } = await startAtPotatoes();

  await tap('Skip');
  await screen.findByRole('heading', { name: '양파' });

  expect(await db.store.find('products', { countedAt: null })).toHaveLength(2);
});
