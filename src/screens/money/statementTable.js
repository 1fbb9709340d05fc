import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import { formatRegNo } from '@dalguji/core/regNo.js';
import { formatQuantity, formatWon, joinParts } from '../../i18n/format.js';
import { i18n } from '../../i18n/index.js';
import { numberOf } from '../documents/wording.js';
import { entryDetails, entryName } from './wording.js';

/** How many columns hold words. The rest hold amounts. */
export const TEXT_COLUMNS = 4;

// The client's receipt may bear only the provisional number.
const detailsOf = row =>
  joinParts(entryDetails(row), row.number && row.provisionalNumber);

const lineText = line =>
  `${nameWithSize(line)} ${formatQuantity(line.qty, line.unit)} × ${formatWon(line.unitPrice)}`;

/** One table for the PDF and the Excel file, so that their figures cannot differ. */
export function statementTable(business, statement) {
  const { t } = i18n;
  const { client, direction, from, to, opening, closing } = statement;
  const title = t('money.statement.title');
  const columns = {
    date: t('common.date'),
    name: t('documents.kind'),
    number: t('documents.number'),
    details: t('money.statement.details'),
    billed: t(`money.${direction}.billed`),
    paid: t(`money.${direction}.paid`),
    ...(statement.rows.some(row => row.adjusted) && {
      adjusted: entryName('adjustment'),
    }),
    balance: t('money.balance'),
  };
  const cellsOf = row => Object.keys(columns).map(key => row[key] ?? null);

  const entries = statement.rows.flatMap(row => [
    {
      ...row,
      name: entryName(row.kind, direction),
      number: numberOf(row),
      details: detailsOf(row),
    },
    ...(row.lines ?? []).map(line => ({ details: lineText(line) })),
  ]);
  const first = {
    date: from,
    name: t('money.statement.opening'),
    balance: opening,
  };

  return {
    title,
    name: `${title} ${client.name} ${from} ${to}`,
    subtitle: `${from} ~ ${to}`,
    facts: [
      [t('common.client'), client.name],
      [t('money.statement.regNo'), formatRegNo(client.regNo)],
      [t('money.balance'), closing],
      direction === 'receivable'
        ? [t('money.statement.bankAccount'), business.bankAccount]
        : [t('common.phone'), client.phone],
    ],
    header: Object.values(columns),
    rows: [first, ...entries].map(cellsOf),
    totalRow: cellsOf({
      ...statement,
      date: to,
      name: t('money.statement.closing'),
      balance: closing,
    }),
  };
}
