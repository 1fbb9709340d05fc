import { askForCode, proveEmail } from '../../world/signUp.js';

const signedOut = { screen: 'SignIn', as: null };

export const scenes = [
  { ...signedOut, name: 'email' },
  {
    ...signedOut,
    name: 'code',
    shows: 'SignInCode',
    async act(phone) {
      await askForCode(phone, 'sunja.park@example.com');
      await phone.fill('Code', '482');
    },
  },
  {
    ...signedOut,
    name: 'code-wrong',
    shows: 'SignInCode',
    async act(phone) {
      await askForCode(phone, 'wrong@example.com');
      await phone.fill('Code', '000000');
      await phone.see("That code isn't right. You have * tries left.");
    },
  },
  {
    ...signedOut,
    name: 'start',
    shows: 'GetStarted',
    async act(phone, world) {
      await proveEmail(phone, world, 'start@example.com');
      await phone.see('Welcome to Dalguji');
    },
  },
  {
    ...signedOut,
    name: 'deactivated',
    shows: 'GetStarted',
    async act(phone, world) {
      const { id, email } = world.users.driver3;
      await world.perform('setActive', { id, active: false });
      await proveEmail(phone, world, email);
      await phone.see('Delete my account');
    },
  },
  {
    ...signedOut,
    name: 'create',
    shows: 'CreateBusiness',
    async act(phone, world) {
      await proveEmail(phone, world, 'create@example.com');
      await phone.tap('Create a business');
    },
  },
  {
    ...signedOut,
    name: 'join',
    shows: 'Join',
    async act(phone, world) {
      await proveEmail(phone, world, 'join@example.com');
      await phone.tap('Join with a code');
    },
  },
];
