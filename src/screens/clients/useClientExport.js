import { formatRegNo } from '@dalguji/core/regNo.js';
import { useTranslation } from 'react-i18next';
import { clientsToExport } from '../../db/queries/clients.js';
import { useExcelExport } from '../../hooks/useExcelExport.js';

/** Returns a function that shares the clients of a {filter, terms} as an Excel file. */
export function useClientExport() {
  const { t } = useTranslation();
  const exportList = useExcelExport();
  const asStored = (...fields) =>
    fields.map(field => [
      t(`clients.fields.${field}`),
      client => client[field],
    ]);
  return args =>
    exportList({
      name: t('clients.imports.clients'),
      query: clientsToExport,
      args,
      columns: [
        ...asStored('code', 'name'),
        [
          t('clients.fields.type'),
          client => t(`common.clientTypes.${client.type}`),
        ],
        [t('clients.fields.regNo'), client => formatRegNo(client.regNo)],
        ...asStored(
          'representative',
          'businessType',
          'businessItem',
          'contact',
        ),
        [t('common.phone'), client => client.phone],
        [t('common.address'), client => client.address],
        ...asStored('email', 'note', 'creditLimit', 'termsDays'),
        [t('clients.balance.receivable'), client => client.receivable],
        [t('clients.balance.payable'), client => client.payable],
      ],
    });
}
