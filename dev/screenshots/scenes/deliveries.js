import { addDays } from '@dalguji/core/days.js';

const tomorrow = (phone, world) => ({ date: addDays(world.today, 1) });

const listUnderWay = phone =>
  phone.first(
    "SELECT id AS listId FROM deliveryLists WHERE state = 'inProgress' ORDER BY id DESC",
  );

async function optimise(phone) {
  await phone.tap('Choose all');
  await phone.tap('Optimise route');
  await phone.see('By road');
}

async function plan(phone) {
  await phone.tap('Plan * orders');
  await phone.see('Start again');
}

const then = (first, label) => async phone => {
  await first(phone);
  await phone.tap(label);
};

const tap = label => phone => phone.tap(label);

const savedList = { screen: 'DeliveryList', params: listUnderWay };
const dayPlan = { screen: 'PlanDay', params: tomorrow };

export const scenes = [
  { name: 'day', screen: 'Deliveries' },
  { name: 'day-empty', screen: 'Deliveries', business: 'empty' },
  { name: 'builder-orders', screen: 'ListBuilder', act: tap('Choose all') },
  { name: 'builder-empty', screen: 'ListBuilder', business: 'empty' },
  { name: 'builder-stops', screen: 'ListBuilder', act: optimise },
  { name: 'builder-map', screen: 'ListBuilder', act: then(optimise, 'Map') },
  { ...savedList, name: 'list' },
  {
    ...savedList,
    name: 'list-edit',
    screen: 'ListBuilder',
    act: phone => phone.see('By road'),
  },
  { ...savedList, name: 'list-papers', act: tap('Papers') },
  { ...savedList, name: 'list-hand-over', act: tap('Hand over') },
  {
    ...savedList,
    name: 'list-hand-over-ask',
    act: then(tap('Hand over'), '최동욱'),
  },
  { ...dayPlan, name: 'plan' },
  { name: 'plan-empty', screen: 'PlanDay', business: 'empty' },
  { ...dayPlan, name: 'plan-map', act: plan },
  {
    name: 'builder-no-position',
    screen: 'ListBuilder',
    async act(phone) {
      await phone.setPermission('location', 'blocked');
      await phone.tap('Choose all');
      await phone.tap('Optimise route');
      await phone.tap('Not now');
      await phone.see('Another address');
    },
  },
];
