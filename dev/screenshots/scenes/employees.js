import { createBusiness, proveEmail } from '../../world/signUp.js';

const screen = 'Employees';

export const scenes = [
  {
    name: 'list-empty',
    screen: 'SignIn',
    shows: screen,
    as: null,
    async act(phone, world) {
      await proveEmail(phone, world, 'sunja.park@example.com');
      await createBusiness(phone);
      await phone.navigate(screen);
    },
  },
  { name: 'invite', screen, act: phone => phone.tap('Invite an employee') },
  {
    name: 'invite-code',
    screen,
    async act(phone) {
      await phone.tap('Invite an employee');
      await phone.fill('Who is it for? (optional)', '오태식');
      await phone.tap('Make invite code');
      await phone.see('Withdraw');
    },
  },
  { name: 'list', screen },
  {
    name: 'one',
    screen,
    act: (phone, world) => phone.tap(world.users.driver.displayName),
  },
  {
    name: 'deactivate',
    screen,
    async act(phone, world) {
      await phone.tap(world.users.driver.displayName);
      await phone.tap('Deactivate');
      await phone.see('Deactivate *?');
    },
  },
];
