const screen = 'Backup';

export const scenes = [
  { name: 'list-empty', screen, business: 'empty' },
  {
    name: 'actions',
    screen,
    async act(phone) {
      await phone.tap('Back up now');
      await phone.tap('Manual');
    },
  },
  {
    name: 'restore',
    screen,
    async act(phone) {
      await phone.tap('Manual');
      await phone.tap('Restore this backup');
    },
  },
  { name: 'list', screen, act: phone => phone.see('Manual') },
  {
    name: 'offline',
    screen,
    params: phone => phone.setOnline(false),
    act: phone => phone.see('Try again'),
  },
];
