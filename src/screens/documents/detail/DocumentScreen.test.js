import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderScreen.js';
import { aShop } from '../../../../test/shop.js';
import { DocumentScreen } from './DocumentScreen.js';

const OFFERS = ['Print', 'Cost of goods', 'Void', 'Issue tax invoice'];

test.each([
  ['owner', OFFERS],
  ['clerk', ['Print', 'Cost of goods', 'Void']],
  ['driver', ['Print']],
])('on a sale, the %s sees %j', async (as, offers) => {
  await renderScreen(DocumentScreen, {
    as,
    language: 'en',
    async seed(business) {
      const { id } = await (await aShop(business)).sell({});
      return { docId: id };
    },
  });

  await screen.findByText('달빛분식');

  expect(OFFERS.filter(text => screen.queryByText(text))).toEqual(offers);
});
