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

const SCRIBBLE = [
  [0.15, 0.7],
  [0.25, 0.2],
  [0.3, 0.75],
  [0.45, 0.35],
  [0.5, 0.7],
  [0.85, 0.45],
];

async function sign(phone) {
  await phone.tap('Sign');
  const pad = phone.page.getByLabel(phone.worded('Signature pad'));
  const { width, height } = await pad.boundingBox();
  const [start, ...rest] = SCRIBBLE.map(([x, y]) => ({
    x: x * width,
    y: y * height,
  }));
  await pad.hover({ position: start });
  await phone.page.mouse.down();
  for (const position of rest) {
    await pad.hover({ position });
  }
  await phone.page.mouse.up();
}

export const scenes = [
  {
    name: 'signature',
    screen: 'Arrive',
    as: 'driver',
    params: phone =>
      phone.first("SELECT id AS stopId FROM stops WHERE result = 'pending'"),
    act: sign,
  },
  { name: 'settings', screen },
  {
    name: 'not-paired',
    screen: 'Document',
    params: aSale,
    act: printWith(null, 'Pair a printer'),
  },
  {
    name: 'pair-to-print',
    screen: 'Document',
    params: aSale,
    async act(phone) {
      await phone.tap('Print');
      await phone.tap('Pair a printer');
      await phone.see('LK-P34');
    },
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
    act: printWith(
      'outOfPaper',
      'The printer is out of paper. Put in a new roll and try again.',
    ),
  },
];
