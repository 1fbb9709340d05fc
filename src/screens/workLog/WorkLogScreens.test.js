import { dayOf, timeAt } from '@dalguji/core/days.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen.js';
import { WorkLogFormScreen } from './WorkLogFormScreen.js';
import { WorkLogScreen } from './WorkLogScreen.js';

const date = dayOf(Date.now());

async function twoEntries({ add, users }) {
  const shift = { date, startTime: '08:00', endTime: '12:00' };
  await add('workLogs', {
    ...shift,
    userId: users.clerk.id,
    text: '전표 정리',
  });
  const { id } = await add('workLogs', {
    ...shift,
    userId: users.driver.id,
    text: '타이어 교체',
  });
  return { workLogId: id };
}

test("a clerk sees her own entries and nobody else's", async () => {
  await renderScreen(WorkLogScreen, { as: 'clerk', seed: twoEntries });

  await screen.findByText('전표 정리');

  expect(screen.queryByText('타이어 교체')).toBeNull();
});

test("the owner can read a driver's entry but not change it", async () => {
  await renderScreen(WorkLogFormScreen, { as: 'owner', seed: twoEntries });

  await screen.findByText('타이어 교체');

  expect(screen.queryByLabelText('Save')).toBeNull();
});

test('after a round, one tap saves its times and the shop that was missed', async () => {
  const { db } = await renderScreen(WorkLogFormScreen, {
    as: 'driver',
    async seed({ add, users }) {
      const client = await add('clients', { name: '달빛분식' });
      const list = await add('deliveryLists', {
        date,
        driverId: users.driver.id,
        departAt: timeAt(date, '08:00'),
        closedAt: timeAt(date, '14:20'),
      });
      await add('stops', {
        listId: list.id,
        clientId: client.id,
        date,
        result: 'failed',
      });
      return { listId: list.id };
    },
  });

  fireEvent.press(await screen.findByLabelText('Save'));

  await waitFor(async () =>
    expect(await db.store.find('workLogs')).toMatchObject([
      {
        startTime: '08:00',
        endTime: '14:20',
        text: 'Could not deliver: 달빛분식',
      },
    ]),
  );
});
