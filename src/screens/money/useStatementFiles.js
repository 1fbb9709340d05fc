import { formatNumber } from '@dalguji/core/amounts.js';
import { formatRegNo } from '@dalguji/core/regNo.js';
import { useTranslation } from 'react-i18next';
import { useBusiness } from '../../hooks/useBusiness.js';
import { useShareWorkbook } from '../../hooks/useExcelExport.js';
import { useSharePdf } from '../../hooks/useSharePdf.js';
import { numberOf } from '../documents/wording.js';
import { entryDetails, entryName } from './wording.js';

const TEXT_COLUMNS = 4;

/** One table for both files, so that their figures cannot differ. */
function tableOf(t, business, statement) {
  const { client, direction, from, to, opening, billed, paid, closing } =
    statement;
  const title = t('money.statement.title');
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
    header: [
      t('common.date'),
      t('documents.kind'),
      t('documents.number'),
      t('money.statement.details'),
      t(`money.${direction}.billed`),
      t(`money.${direction}.paid`),
      t('money.balance'),
    ],
    rows: [
      [from, t('money.statement.opening'), null, null, null, null, opening],
      ...statement.rows.map(row => [
        row.date,
        entryName(row.kind, direction),
        numberOf(row),
        entryDetails(row),
        row.billed,
        row.paid,
        row.balance,
      ]),
    ],
    totalRow: [
      to,
      t('money.statement.closing'),
      null,
      null,
      billed,
      paid,
      closing,
    ],
  };
}

const asText = row =>
  row.map(cell =>
    typeof cell === 'number' ? formatNumber(cell) : (cell ?? ''),
  );

/** Shares a client's statement as a PDF or as an Excel file. */
export function useStatementFiles(statement) {
  const { t } = useTranslation();
  const business = useBusiness();
  const sharePdf = useSharePdf();
  const shareWorkbook = useShareWorkbook();

  async function asPdf() {
    const { name, header, facts, rows, totalRow, ...heading } = tableOf(
      t,
      business,
      statement,
    );
    const { reportPage } = await import('@dalguji/core/paper/a4/reportPage.js');
    const html = reportPage({
      ...heading,
      business,
      facts: facts.map(asText),
      columns: header.map((label, index) => ({
        label,
        align: index < TEXT_COLUMNS ? undefined : 'right',
      })),
      rows: rows.map(asText),
      totalRow: asText(totalRow),
    });
    await sharePdf(html, name);
  }

  function asExcel() {
    const { name, title, subtitle, facts, header, rows, totalRow } = tableOf(
      t,
      business,
      statement,
    );
    const top = [[title, subtitle], [business.name], ...facts, []];
    return shareWorkbook(name, [
      { name: title, rows: [...top, header, ...rows, totalRow] },
    ]);
  }

  return { asPdf, asExcel };
}
