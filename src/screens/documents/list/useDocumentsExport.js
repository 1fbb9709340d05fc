import { useTranslation } from 'react-i18next';
import { documentList } from '../../../db/queries/documentLists.js';
import { useExcelExport } from '../../../hooks/useExcelExport.js';
import { chipOf, itemsText } from '../wording.js';

// A draft or voided document keeps its row but has no amounts, so that a column adds up.
const amountIn = name => row => (row.status === 'posted' ? row[name] : null);

export function useDocumentsExport() {
  const { t } = useTranslation();
  const exportList = useExcelExport();
  return args =>
    exportList({
      name: t(`documents.${args.kind}.list`),
      query: documentList,
      args,
      columns: [
        [t('common.date'), row => row.date],
        [t('documents.number'), row => row.number],
        [t('documents.provisionalNumber'), row => row.provisionalNumber],
        [t('common.client'), row => row.clientName],
        [t('documents.items'), itemsText],
        [t('documents.status'), row => chipOf(row).label],
        [t('common.supply'), amountIn('supplyTotal')],
        [t('common.vat'), amountIn('vatTotal')],
        [t('common.total'), amountIn('total')],
        [t('documents.detail.unpaid'), amountIn('unpaid')],
      ],
    });
}
