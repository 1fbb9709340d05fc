import { aBusiness } from '../../test/builders.js';

test('a driver can be moved to the office', async () => {
  const { store, driver, perform } = await aBusiness();

  await perform('setRole', { id: driver.id, role: 'office' });

  expect((await store.get('users', driver.id)).role).toBe('office');
});

test('the last owner cannot take another role', async () => {
  const { owner, perform } = await aBusiness();

  await expect(
    perform('setRole', { id: owner.id, role: 'office' }),
  ).rejects.toThrow('employees.lastOwner');
});

test('the last owner cannot be deactivated', async () => {
  const { owner, perform } = await aBusiness();

  await expect(
    perform('setActive', { id: owner.id, active: false }),
  ).rejects.toThrow('employees.lastOwner');
});

test('a deactivated owner does not count as another owner', async () => {
  const { owner, add, perform } = await aBusiness();
  await add('users', { role: 'owner', active: false });

  await expect(
    perform('setRole', { id: owner.id, role: 'office' }),
  ).rejects.toThrow('employees.lastOwner');
});

test('an owner may step down once there is another', async () => {
  const { store, owner, clerk, perform } = await aBusiness();
  await perform('setRole', { id: clerk.id, role: 'owner' });

  await perform('setRole', { id: owner.id, role: 'office' });

  expect((await store.get('users', owner.id)).role).toBe('office');
});

test('a deactivated employee can be let in again', async () => {
  const { store, add, perform } = await aBusiness();
  const { id } = await add('users', {
    email: 'kim@example.com',
    active: false,
  });

  await perform('setActive', { id, active: true });

  expect((await store.get('users', id)).active).toBe(true);
});

test('someone who deleted their account cannot be reactivated', async () => {
  const { add, perform } = await aBusiness();
  const { id } = await add('users', { email: null, active: false });

  await expect(perform('setActive', { id, active: true })).rejects.toThrow(
    'employees.hasLeft',
  );
});
