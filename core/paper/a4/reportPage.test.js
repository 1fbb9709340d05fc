import { SELLER } from '../../../test/papers.js';
import { reportPage } from './reportPage.js';

const longReport = () =>
  reportPage({
    title: '거래처 원장',
    business: SELLER,
    columns: [{ label: '내용' }, { label: '잔액', align: 'right' }],
    rows: Array(100).fill(['쌀 20kg', '1,000']),
    totalRow: ['합계', '100,000'],
  });

test('a long report repeats its column headings on each of its pages', () => {
  expect(longReport().match(/잔액/g)).toHaveLength(3);
});

test('a long report gives its total once', () => {
  expect(longReport().match(/합계/g)).toHaveLength(1);
});
