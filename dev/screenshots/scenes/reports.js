const tab = label => ({
  name: label.toLowerCase(),
  screen: 'Reports',
  act: phone => phone.tap(label),
});

export const scenes = [
  ...['Days', 'Products', 'Clients', 'VAT'].map(tab),
  { name: 'empty', screen: 'Reports', business: 'empty' },
];
