import { toQty } from '../amounts.js';
import { loadingSlip, roundSummarySlip } from './roundSlips.js';

const round = {
  list: { date: '2027-01-08' },
  driver: { displayName: '김기사' },
};
const rice = count => ({ name: '쌀 20kg', unit: '포', qty: toQty(count) });

const wordsOf = slip =>
  slip
    .filter(block => block.type === 'line')
    .map(({ text, figures }) => [text, ...figures].join(' '));

test("a loading sheet gives the van's totals and then each stop's goods", () => {
  const stops = [
    { seq: 2, clientName: '우리마트', lines: [rice(3)] },
    { seq: 1, clientName: '달빛분식', lines: [rice(2)] },
  ];

  expect(
    wordsOf(loadingSlip({ ...round, totals: [rice(5)], stops })).slice(2),
  ).toEqual([
    '품목별 합계',
    '쌀 20kg 5 포',
    '싣는 순서 (마지막 배송지부터)',
    '2. 우리마트',
    '쌀 20kg 3 포',
    '1. 달빛분식',
    '쌀 20kg 2 포',
  ]);
});

test('only cash is handed in after a round', () => {
  const slip = roundSummarySlip({
    ...round,
    delivered: 3,
    failed: 0,
    salesTotal: 100_000,
    received: { cash: 30_000, transfer: 50_000, card: 0 },
    onCredit: 20_000,
    comingBack: [],
  });

  expect(wordsOf(slip)).toContain('인계할 현금 30,000원');
});
