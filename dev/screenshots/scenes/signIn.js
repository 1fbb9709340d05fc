const signedOut = { screen: 'SignIn', as: null };

async function askForCode(phone, email) {
  await phone.fill('E-mail', email);
  await phone.tap('Send code');
  await phone.see('Enter the code');
}

async function proveEmail(phone, world, email) {
  await askForCode(phone, email);
  await phone.fill('Code', await world.codeFor(email));
  await phone.see('Welcome to Dalguji');
}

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
      await phone.see(/4 tries left/);
    },
  },
  {
    ...signedOut,
    name: 'start',
    shows: 'GetStarted',
    act: (phone, world) => proveEmail(phone, world, 'start@example.com'),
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
