import { createBusiness, proveEmail } from '../../dev/world/signUp.js';
import { aWorld } from '../aWorld.js';
import { aClient, anId } from '../builders.js';

test('a newcomer signs up with a mailed code and lands in their own business', async () => {
  const world = await aWorld();
  const phone = await world.openPhone({ as: null });

  await proveEmail(phone, world, 'sunja@example.com');
  await createBusiness(phone);

  expect(await phone.text()).toContain('새봄유통');
});

test("a driver joins with the code from the owner's message", async () => {
  const world = await aWorld();
  const owner = await world.openPhone({ as: 'owner' });
  await owner.navigate('Employees');
  await owner.tap('Invite an employee');
  await owner.tap('Make invite code');
  await owner.tap('Send code');
  const [{ message }] = await owner.shared();

  const driver = await world.openPhone({ as: null });
  await proveEmail(driver, world, 'taesik@example.com');
  await driver.tap('Join with a code');
  await driver.fill('Invite code', message);
  await driver.fill('Your name', '오태식');
  await driver.tap('Join');
  await driver.see('Synced');

  await owner.sync();
  await owner.see('taesik@example.com');
  expect(await owner.text()).toMatch(/오태식\s+Driver/);
});

test('a driver who is moved to the office gets its Home', async () => {
  const world = await aWorld();
  const driver = await world.openPhone({ as: 'driver' });
  const owner = await world.openPhone({ as: 'owner' });
  await owner.navigate('Employees');

  await owner.tap(world.users.driver.displayName);
  await owner.tap('Office');
  await owner.tap('Change role');
  await owner.see('Saved');
  await owner.sync();
  await driver.sync();

  await driver.see("Today's sales");
  expect(await driver.text()).toContain('Receivables');
});

test('a deactivated driver is back at Sign in, and told why', async () => {
  const world = await aWorld();
  const driver = await world.openPhone({ as: 'driver' });

  await world.perform('setActive', {
    id: world.users.driver.id,
    active: false,
  });
  await driver.perform('saveWorkLog', {
    id: anId(),
    date: world.today,
    startTime: '07:00',
  });

  await driver.see('Send code');
  expect(await driver.text()).toContain('Your access has been switched off');
});

test('work left unsent at sign-out is sent after the next sign-in', async () => {
  const world = await aWorld();
  const phone = await world.openPhone({ as: 'clerk' });
  await phone.setOnline(false);
  await phone.perform('saveClients', {
    clients: [aClient({ name: '달빛분식' })],
  });
  await phone.navigate('Settings');
  await phone.tap('Sign out');
  await phone.tap('Sign out anyway');
  await phone.see(/not been sent/);

  await phone.setOnline(true);
  await proveEmail(phone, world, world.users.clerk.email);
  await phone.see('Synced');

  const { data } = await world.apiAs('owner').get('/sync/pull');
  expect(JSON.stringify(data)).toContain('달빛분식');
});

test('an owner deletes the business from Settings', async () => {
  const world = await aWorld();
  const phone = await world.openPhone({ as: 'owner' });
  await phone.navigate('DeleteAccount');

  await phone.tap('Delete the business');
  await phone.fill(/to confirm/, '한빛식자재');
  await phone.tap('Delete for good');

  await phone.see('Send code');
  await expect(world.apiAs('clerk').get('/sync/pull')).rejects.toThrow('401');
});
