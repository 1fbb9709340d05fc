const screen = 'PrinterSettings';

const aSale = async phone => {
  const { id } = await phone.first(
    "SELECT id FROM documents WHERE kind = 'sale' AND status = 'posted' ORDER BY at DESC",
  );
  return { docId: id };
};

const printWith = (fault, message) => async phone => {
  await phone.setPrinter({ fault });
  await phone.tap('Print');
  await phone.see(message);
};

export const scenes = [
  { name: 'settings', screen },
  {
    name: 'not-paired',
    screen: 'Document',
    params: aSale,
    act: printWith(null, 'Pair a printer'),
  },
  {
    name: 'search',
    screen,
    async act(phone) {
      await phone.tap('Find a printer');
      await phone.see('LK-P34');
    },
  },
  {
    name: 'test-page',
    screen,
    async act(phone) {
      await phone.tap('Find a printer');
      await phone.tap(/SPP-R200/);
      await phone.tap('Print a test page');
      await phone.see('Yes, I can');
    },
  },
  { name: 'paired', screen },
  {
    name: 'preview',
    screen,
    act: phone => phone.page.getByText('현잔액').scrollIntoViewIfNeeded(),
  },
  {
    name: 'out-of-paper',
    screen: 'Document',
    params: aSale,
    act: printWith('outOfPaper', /out of paper/),
  },
];
