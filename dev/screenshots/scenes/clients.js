const withMostPrices = phone =>
  phone.first(
    'SELECT clientId FROM clientPrices GROUP BY clientId ORDER BY count(*) DESC',
  );

const aSupplier = phone =>
  phone.first("SELECT id AS clientId FROM clients WHERE type = 'supplier'");

const tapping =
  (...labels) =>
  async phone => {
    for (const label of labels) {
      await phone.tap(label);
    }
  };

const page = { screen: 'Client', params: withMostPrices };

export const scenes = [
  { name: 'list', screen: 'Clients' },
  { name: 'list-empty', screen: 'Clients', business: 'empty' },
  { name: 'form-new', screen: 'ClientForm', business: 'empty' },
  { name: 'form', screen: 'ClientForm', params: withMostPrices },
  {
    name: 'form-unfolded',
    screen: 'ClientForm',
    params: withMostPrices,
    act: tapping('Delivery', 'Business details'),
  },
  { name: 'history', ...page },
  { name: 'supplier', screen: 'Client', params: aSupplier },
  { name: 'details', ...page, act: tapping('Details') },
  { name: 'prices', ...page, act: tapping('Price list') },
  { name: 'price', ...page, act: tapping('Price list', 'Usually *') },
  {
    name: 'product-picker',
    ...page,
    act: tapping('Price list', 'Add a price'),
  },
];
