const tab = label => ({
  name: label.toLowerCase(),
  screen: 'Reports',
  act: phone => phone.tap(label),
});

export const scenes = [
  ...['Days', 'Products', 'Clients', 'VAT'].map(tab),
  {
    name: 'chosen-dates',
    screen: 'Reports',
    async act(phone) {
      await phone.tap('Period');
      await phone.tap('Chosen dates');
    },
  },
  { name: 'empty', screen: 'Reports', business: 'empty' },
];
