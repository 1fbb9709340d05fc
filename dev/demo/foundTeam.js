import { foundBusiness } from '../../server/src/accounts/founding.js';
import { addEmployee } from './addEmployee.js';
import { BUSINESS, TEAM } from './team.js';

/** Creates the business with nothing in it but its people. Gives them by login. */
export async function foundTeam({ store, clock }) {
  const { owner: founder, ...employees } = TEAM;
  const { email, displayName } = founder;
  const owner = await foundBusiness(
    { store, clock },
    { ...BUSINESS, email, displayName },
  );

  const users = { owner };
  for (const [login, employee] of Object.entries(employees)) {
    users[login] = await addEmployee(
      { store },
      { ...employee, businessId: owner.businessId },
    );
  }
  return users;
}
