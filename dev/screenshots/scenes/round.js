const nextStop = phone =>
  phone.first(
    "SELECT id AS stopId, listId FROM stops WHERE result = 'pending' ORDER BY seq",
  );

const driving = { as: 'driver', params: nextStop };

export const scenes = [
  { ...driving, name: 'loading', screen: 'LoadingSheet' },
  {
    ...driving,
    name: 'loading-by-stop',
    screen: 'LoadingSheet',
    act: phone => phone.tap('By stop'),
  },
  { ...driving, name: 'map', screen: 'Round' },
  { ...driving, name: 'stops', screen: 'RoundStops' },
  {
    ...driving,
    name: 'fail',
    screen: 'Arrive',
    act: phone => phone.tap("Can't deliver"),
  },
  {
    ...driving,
    name: 'arrive',
    screen: 'Arrive',
    act: phone => phone.tap('Cash'),
  },
  {
    ...driving,
    name: 'delivered',
    screen: 'Arrive',
    shows: 'Delivered',
    async act(phone) {
      await phone.tap('Cash');
      await phone.tap('Complete');
      await phone.see('Print receipt');
    },
  },
  { ...driving, name: 'summary', screen: 'CloseRound' },
  {
    ...driving,
    name: 'summary-unreached',
    screen: 'CloseRound',
    act: phone => phone.tap('Close round'),
  },
  {
    ...driving,
    name: 'overpaid',
    screen: 'Arrive',
    async act(phone) {
      await phone.tap('Cash');
      await phone.fill('Received', '20000000');
      await phone.tap('Complete');
    },
  },
];
