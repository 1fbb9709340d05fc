const aProduct = async phone => ({
  productId: (await phone.first('SELECT productId FROM lots')).productId,
});

export const scenes = [
  { name: 'list', screen: 'Products' },
  { name: 'list-empty', screen: 'Products', business: 'empty' },
  { name: 'low-stock', screen: 'Products', params: { lowStock: true } },
  {
    name: 'no-match',
    screen: 'Products',
    act: phone => phone.fill('Name, code or barcode', '99999'),
  },
  { name: 'excel', screen: 'Products', act: phone => phone.tap('Excel') },
  {
    name: 'scanner',
    screen: 'Products',
    act: phone => phone.tap('Scan a barcode'),
  },
  {
    name: 'form-errors',
    screen: 'ProductForm',
    business: 'empty',
    act: phone => phone.tap('Save'),
  },
  { name: 'form', screen: 'ProductForm', params: aProduct },
  {
    name: 'delete',
    screen: 'ProductForm',
    params: aProduct,
    act: phone => phone.tap('Delete'),
  },
];
