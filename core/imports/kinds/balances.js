import { openingBalanceFields, openingEntryId } from '../../books/opening.js';
import { Problem } from '../../Problem.js';
import { readDay } from '../../sheets/dates.js';
import { isZero } from '../../sheets/numbers.js';
import { validate } from '../../validate.js';
import { clientOf } from '../identify.js';
import {
  CLIENT_FIELDS,
  CLIENT_WORDS,
  DATE_WORDS,
  joined,
  words,
} from '../words.js';
import { defineKind } from './defineKind.js';
import { optionalChoice, requiredWon } from './values.js';

const rules = openingBalanceFields.shape;

const AMOUNT_FIELDS = ['receivable', 'payable', 'balance'];

const DIRECTIONS = {
  receivable: words(
    '미수 미수금 매출 매출처 채권 외상매출금 받을돈 receivable receivables customer',
  ),
  payable: words(
    '미지급 미지급금 매입 매입처 채무 외상매입금 줄돈 payable payables supplier',
  ),
};

/** The one direction that a ledger's title names, as '계정과목: 외상매입금' does. */
function directionIn(title) {
  const isReceivable = /미수|채권|외상 ?매출|receivable/i.test(title);
  const isPayable = /미지급|채무|외상 ?매입|payable/i.test(title);
  if (isReceivable === isPayable) {
    return null;
  }
  return isReceivable ? 'receivable' : 'payable';
}

/** A bare 잔액 is owed by a customer and to a supplier, provided that the title agrees. */
function likelyDirection({ type }, title) {
  const usual = { customer: 'receivable', supplier: 'payable' }[type];
  const titled = directionIn(title) ?? usual;
  return !usual || usual === titled ? titled : null;
}

function directionOf(line, client) {
  const fix = {
    type: 'choice',
    options: Object.keys(DIRECTIONS),
    key: line.ownKey('direction'),
  };
  const direction =
    line.sheet.fixes[fix.key] ??
    optionalChoice(line, 'direction', DIRECTIONS) ??
    likelyDirection(client, line.sheet.title);
  if (!direction) {
    throw line.problem('balance', 'imports.directionUnclear', fix);
  }
  return direction;
}

const sinceOf = line =>
  line.readOptional('since', { type: 'day' }, cell => {
    const day = validate(rules.date, readDay(cell, line.sheet));
    if (day > line.sheet.today) {
      throw new Problem('imports.dateAhead', { text: day });
    }
    return day;
  });

function amountFieldsOf(line) {
  const present = AMOUNT_FIELDS.filter(field => field in line.table.columns);
  // Beside both other columns, a balance is only their difference.
  const fields = present.length === 3 ? present.slice(0, 2) : present;
  const filled = fields.filter(field => line.cells[field]);
  return filled.length > 0
    ? filled.filter(field => !isZero(line.cells[field]))
    : fields.slice(0, 1);
}

function readLine(line) {
  const fields = amountFieldsOf(line);
  if (fields.length === 0) {
    return null;
  }
  const client = clientOf(line);
  const date = sinceOf(line);
  const entries = fields.map(field => ({
    amount: requiredWon(line, field, rules.amount),
    direction: field === 'balance' ? directionOf(line, client) : field,
  }));
  for (const { direction } of entries) {
    const id = openingEntryId(client.id, direction);
    if (line.sheet.openedIds.has(id)) {
      throw line.problem(
        'row',
        'imports.alreadyOpened',
        {},
        { name: client.name },
      );
    }
    line.claim('row', id);
  }
  return { client, date, entries };
}

export const balances = defineKind({
  fields: {
    client: [
      ...CLIENT_WORDS.client,
      words('name 매입처 매입처명 공급처 supplier'),
    ],
    clientCode: [...CLIENT_WORDS.clientCode, words('코드 code')],
    receivable: [
      [
        ...joined(
          '미수 미수금 기초미수금 채권 외상 외상매출금 매출채권',
          '_ 잔액 금액',
        ),
        ...words(
          '현미수 현미수금 총미수 총미수금 미수액 받을돈 receivable receivables',
        ),
      ],
    ],
    payable: [
      [
        ...joined(
          '미지급 미지급금 기초미지급금 채무 외상매입금 매입채무',
          '_ 잔액 금액',
        ),
        ...words('줄돈 payable payables'),
      ],
    ],
    balance: [
      words(
        '잔액 현잔 현잔액 현재잔액 기말잔액 기초잔액 balance openingbalance',
      ),
      words('금액 amount'),
    ],
    direction: [words('구분 채권채무구분 direction type')],
    since: [
      words('기준일 기준일자 발생일 발생일자 since owedsince asof'),
      DATE_WORDS,
    ],
  },
  needs: [CLIENT_FIELDS, AMOUNT_FIELDS],
  subject: CLIENT_FIELDS,
  // 미수금 and 잔액 side by side: either may be what is still owed.
  isUnclear: ({ receivable, payable, balance }) =>
    balance !== undefined &&
    (receivable === undefined) !== (payable === undefined),
  readLine,
  recordsOf: values =>
    values.flatMap(({ client, date, entries }) =>
      entries.map(entry => ({ ...entry, clientId: client.id, date })),
    ),
});
