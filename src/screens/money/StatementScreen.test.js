import { dayOf } from '@dalguji/core/days.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { aPhoneBusiness } from '../../../test/phone.js';
import { renderScreen } from '../../../test/renderScreen.js';
import { aShop } from '../../../test/shop.js';
import { clientStatement, withLines } from '../../db/queries/statement.js';
import { StatementScreen } from './StatementScreen.js';
import { statementTable } from './statementTable.js';

const date = dayOf(Date.now());

test('a remainder is let go from the statement', async () => {
  await renderScreen(StatementScreen, {
    async seed(business) {
      const shop = await aShop(business);
      const { clientId } = await shop.sell({ unitPrice: 180 }, { date });
      return { clientId, direction: 'receivable' };
    },
  });
  fireEvent.press(await screen.findByText('Adjust the balance'));

  fireEvent.changeText(await screen.findByLabelText('Amount'), '180');
  fireEvent.press(screen.getByText('Rounded off'));
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Balance ₩0')).toBeOnTheScreen();
});

test('an itemised statement gives each line’s quantity and price', async () => {
  const { db, details, sell } = await aShop(await aPhoneBusiness());
  const { clientId } = await sell({ qty: 3, unitPrice: 1200 }, { date });
  const period = { clientId, direction: 'receivable', from: date, to: date };
  const statement = await withLines(db, await clientStatement(db, period));

  const { rows } = statementTable(details, statement);

  expect(rows.at(-1)).toContain('쌀 20kg 3 포 × ₩1,200');
});
