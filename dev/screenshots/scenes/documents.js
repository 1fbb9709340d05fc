const latestSale = (phone, condition = 'true') =>
  phone.first(
    `SELECT id, clientId FROM documents
     WHERE kind = 'sale' AND status = 'posted'
       AND json_array_length(lines) BETWEEN 3 AND 4 AND ${condition}
     ORDER BY date DESC, at DESC`,
  );

// Each scene restarts the app, which would bring back the last one's form.
const forgetHalfEntered = phone => phone.query('DELETE FROM drafts');

async function saleTo(phone, condition) {
  await forgetHalfEntered(phone);
  const { clientId } = await latestSale(phone, condition);
  return { kind: 'sale', clientId };
}

const saleToRegular = phone => saleTo(phone);

async function addUsualProducts(phone, count) {
  for (let added = 0; added < count; added += 1) {
    await phone.tap(/^Add (?!product)|. 담기$/);
  }
}

const thatSale = async phone => ({ docId: (await latestSale(phone)).id });

export const scenes = [
  { name: 'sales', screen: 'Sales' },
  { name: 'sales-empty', screen: 'Sales', business: 'empty' },
  { name: 'purchases', screen: 'Purchases' },
  { name: 'detail', screen: 'Document', params: thatSale },
  {
    name: 'void',
    screen: 'Document',
    params: thatSale,
    act: phone => phone.tap('Void'),
  },
  {
    name: 'correcting',
    screen: 'DocumentForm',
    async params(phone) {
      const { originalId } = await phone.first(
        "SELECT originalId FROM documents WHERE kind = 'saleReturn' AND originalId IS NOT NULL",
      );
      return { kind: 'sale', copyOf: originalId };
    },
  },
  { name: 'form-new', screen: 'DocumentForm', params: saleToRegular },
  {
    name: 'form',
    screen: 'DocumentForm',
    params: saleToRegular,
    act: phone => addUsualProducts(phone, 2),
  },
  { name: 'form-resumed', screen: 'DocumentForm', params: { kind: 'sale' } },
  {
    name: 'form-warnings',
    screen: 'DocumentForm',
    params: phone =>
      saleTo(phone, 'clientId IN (SELECT id FROM clients WHERE creditLimit)'),
    async act(phone) {
      await addUsualProducts(phone, 1);
      await phone.tap('Edit *');
      await phone.fill('Quantity', '900');
      await phone.tap('Done');
    },
  },
  {
    name: 'form-price',
    screen: 'DocumentForm',
    params: saleToRegular,
    async act(phone) {
      await addUsualProducts(phone, 1);
      await phone.tap('Edit *');
      await phone.fill('Unit price', '19500');
    },
  },
  {
    name: 'form-payment',
    screen: 'DocumentForm',
    params: saleToRegular,
    async act(phone) {
      await addUsualProducts(phone, 1);
      await phone.tap('Cash');
      await phone.fill('Received', '0');
      await phone.tap('Save sale');
    },
  },
  {
    name: 'saved',
    screen: 'DocumentForm',
    shows: 'Document',
    params: saleToRegular,
    async act(phone) {
      await addUsualProducts(phone, 1);
      await phone.tap('Save sale');
      await phone.see('Sale saved');
    },
  },
  {
    name: 'return',
    screen: 'ReturnForm',
    params: async phone => ({
      kind: 'saleReturn',
      originalId: (await latestSale(phone)).id,
    }),
    act: phone => phone.tap('More: *'),
  },
  {
    name: 'return-original',
    screen: 'ReturnForm',
    params: async phone => ({
      ...(await saleToRegular(phone)),
      kind: 'saleReturn',
    }),
    act: phone => phone.tap('No original'),
  },
];
