import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import { fromQty } from '@dalguji/core/amounts.js';
import { useTranslation } from 'react-i18next';
import {
  marginByClient,
  marginByProduct,
  periodReport,
} from '../../db/queries/reports.js';
import { useDb } from '../../hooks/useDb.js';
import { tableOf, useShareWorkbook } from '../../hooks/useExcelExport.js';

const wholeReport = async (db, period) => ({
  ...(await periodReport(db, period)),
  products: await marginByProduct(db, period),
  clients: await marginByClient(db, period),
});

function sheetsOf(t, report) {
  const figures = [
    [t('reports.sales'), row => row.sales],
    [t('reports.cost'), row => row.cost],
    [t('reports.margin'), row => row.margin],
    [t('reports.rate'), row => row.rate],
  ];
  const total = { ...report, date: t('common.total'), name: t('common.total') };
  const marginSheet = (tab, columns) => ({
    name: t(`reports.tabs.${tab}`),
    rows: tableOf([...columns, ...figures], [...report[tab], total]),
  });
  const { onSales, onPurchases, due } = report.vat;

  return [
    marginSheet('days', [[t('common.date'), row => row.date]]),
    marginSheet('products', [
      [t('common.product'), nameWithSize],
      [t('reports.code'), row => row.code],
      [t('common.quantity'), row => row.qty && fromQty(row.qty)],
    ]),
    marginSheet('clients', [[t('common.client'), row => row.name]]),
    {
      name: t('reports.tabs.vat'),
      rows: [
        [
          t('documents.kind'),
          t('reports.vat.taxable'),
          t('reports.vat.exempt'),
          t('common.vat'),
        ],
        [t('reports.sales'), onSales.taxable, onSales.exempt, onSales.vat],
        [
          t('reports.purchases'),
          onPurchases.taxable,
          onPurchases.exempt,
          onPurchases.vat,
        ],
        [t('reports.vat.due'), null, null, due],
      ],
    },
  ];
}

/** Shares a period's four reports as one Excel file, a sheet for each. */
export function useReportExport(period) {
  const { t } = useTranslation();
  const db = useDb();
  const shareWorkbook = useShareWorkbook();
  return async () => {
    const report = await db.read(reader => wholeReport(reader, period));
    await shareWorkbook(
      `${t('reports.title')} ${period.from} ${period.to}`,
      sheetsOf(t, report),
    );
  };
}
