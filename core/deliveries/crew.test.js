import { likelyCrew } from './crew.js';

const free = { role: 'driver', pendingCount: 0 };
const busy = { role: 'driver', pendingCount: 4 };
const owner = { role: 'owner', pendingCount: 0 };

test('a driver who already has stops is passed over for one who has none', () => {
  expect(likelyCrew([busy, free, owner])).toEqual([free]);
});

test('when every driver has stops, they go out a second time', () => {
  expect(likelyCrew([busy, owner])).toEqual([busy]);
});

test('an owner with no drivers takes the van out', () => {
  expect(likelyCrew([owner])).toEqual([owner]);
});
