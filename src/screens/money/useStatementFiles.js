import { formatNumber } from '@dalguji/core/amounts.js';
import { withLines } from '../../db/queries/statement.js';
import { useBusiness } from '../../hooks/useBusiness.js';
import { useDb } from '../../hooks/useDb.js';
import { useShareWorkbook } from '../../hooks/useExcelExport.js';
import { useSharePdf } from '../../hooks/useSharePdf.js';
import { statementTable, TEXT_COLUMNS } from './statementTable.js';

const asText = row =>
  row.map(cell =>
    typeof cell === 'number' ? formatNumber(cell) : (cell ?? ''),
  );

/** Shares a client's statement as a PDF or as an Excel file. */
export function useStatementFiles(statement, { itemised }) {
  const db = useDb();
  const business = useBusiness();
  const sharePdf = useSharePdf();
  const shareWorkbook = useShareWorkbook();

  const table = async () =>
    statementTable(
      business,
      itemised ? await withLines(db, statement) : statement,
    );

  async function asPdf() {
    const { name, header, facts, rows, totalRow, ...heading } = await table();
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

  async function asExcel() {
    const { name, title, subtitle, facts, header, rows, totalRow } =
      await table();
    const top = [[title, subtitle], [business.name], ...facts, []];
    return shareWorkbook(name, [
      { name: title, rows: [...top, header, ...rows, totalRow] },
    ]);
  }

  return { asPdf, asExcel };
}
