import { printedRows } from '../../dev/printer/readEscPos.js';
import { aLine, aPaper, SELLER } from '../../test/papers.js';
import { describePayment } from './describe.js';
import { encodeSlip } from './encodeSlip.js';
import { documentSlip, paymentSlip } from './receiptSlips.js';

const rowsOf = async slip =>
  printedRows(await encodeSlip(slip, { columns: 32 }));
const wordsOf = async slip =>
  (await rowsOf(slip)).map(row => row.replace(/ +/g, ' '));
const receipt = fields => wordsOf(documentSlip(aPaper(fields)));

test('a receipt shows taxable and exempt goods apart, and the balance before and after', async () => {
  const paper = aPaper({
    at: '2027-01-07T23:27:00.000Z',
    lines: [
      aLine({ name: '식용유 18L', qty: 2, unitPrice: 42_000 }),
      aLine({ name: '양파', qty: 1.5, unitPrice: 3000, taxType: 'exempt' }),
    ],
    previousBalance: 92_000,
    paidAmount: 100_000,
    paidMethod: 'cash',
  });

  expect(await rowsOf(documentSlip(paper))).toEqual([
    '한빛식자재',
    '영수증 20270108-002',
    '--------------------------------',
    '달빛분식 귀하   2027-01-08 08:27',
    '--------------------------------',
    '품목        수량    단가    금액',
    '식용유 18L     2  42,000  84,000',
    '*양파        1.5   3,000   4,500',
    '--------------------------------',
    '과세 공급가액             84,000',
    '면세(*)                    4,500',
    '부가세                     8,400',
    '합계                    96,900원',
    '--------------------------------',
    '전잔액                    92,000',
    '입금(현금)               100,000',
    '현잔액                    88,900',
    '--------------------------------',
    '사업자 116-82-00276 한대표',
    '가람시 중구 시장로 12',
  ]);
});

test('a long business name is not broken up to keep its size', async () => {
  const [heading] = await receipt({
    business: { name: '(주)한빛종합식자재유통' },
  });

  expect(heading).toBe('(주)한빛종합식자재유통');
});

test('one huge amount does not scatter the other rows', async () => {
  const lines = [aLine({ qty: 99_999.999, unitPrice: 999_999 }), aLine()];

  expect(await receipt({ lines })).toEqual(
    expect.arrayContaining(['품목 수량 단가 금액', '쌀 20kg 1 1,000 1,000']),
  );
});

test('a size that is kept in 규격 is printed with the name', async () => {
  const lines = [aLine({ name: '식용유', spec: '18L' })];

  expect(await receipt({ lines })).toContain('식용유 18L 1 1,000 1,000');
});

test('a receipt printed offline carries its P number', async () => {
  expect(
    await receipt({ number: null, provisionalNumber: 'P270108-K7Q2-01' }),
  ).toContain('영수증 P270108-K7Q2-01');
});

test('the P number stays on the receipt once the final one has come', async () => {
  expect(await receipt({ provisionalNumber: 'P270108-K7Q2-01' })).toContain(
    '임시번호 P270108-K7Q2-01',
  );
});

test('a reprint is marked', async () => {
  expect(await receipt({ reprint: true })).toContain('[재발행]');
});

test('a voided sale cannot pass for a live one', async () => {
  expect(await receipt({ status: 'voided' })).toContain('[취소된 전표]');
});

test('a receipt ends with the bank account and each line of the footer', async () => {
  const business = {
    bankAccount: '가람은행 110-234',
    receiptFooter: '감사합니다\n일요일 휴무',
  };

  expect((await receipt({ business })).slice(-3)).toEqual([
    '계좌 가람은행 110-234',
    '감사합니다',
    '일요일 휴무',
  ]);
});

test('a purchase does not ask the supplier to pay into our account', async () => {
  const rows = await receipt({
    kind: 'purchase',
    business: { bankAccount: '가람은행' },
  });

  expect(rows.join()).not.toContain('가람은행');
});

test('a payment receipt shows what is left to pay', async () => {
  const payment = {
    direction: 'receivable',
    date: '2027-01-08',
    amount: 50_000,
    method: 'transfer',
    previousBalance: 92_000,
  };
  const paper = describePayment(payment, {
    business: SELLER,
    client: { name: '달빛분식' },
  });

  expect(await wordsOf(paymentSlip(paper))).toEqual(
    expect.arrayContaining([
      '전잔액 92,000',
      '입금(이체) 50,000',
      '현잔액 42,000',
    ]),
  );
});

test('a balance in the client’s favour is called an advance', async () => {
  expect(await receipt({ previousBalance: -5000 })).toEqual(
    expect.arrayContaining(['전잔액(선수금) -5,000', '현잔액(선수금) -3,900']),
  );
});
