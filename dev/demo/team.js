import { WHOLESALER } from '../town/addresses.js';

const member = (login, role, displayName) => [
  login,
  { role, displayName, email: `${login}@dalguji.test` },
];

/** The test logins. */
export const TEAM = Object.fromEntries([
  member('owner', 'owner', '한정수'),
  member('clerk', 'office', '이은주'),
  member('driver', 'driver', '김민호'),
  member('driver2', 'driver', '박성진'),
  member('driver3', 'driver', '최동욱'),
]);

export const DRIVERS = ['driver', 'driver2', 'driver3'];

export const BUSINESS = {
  name: '한빛식자재',
  regNo: '9018100018',
  representative: TEAM.owner.displayName,
  address: WHOLESALER.address,
};
