import { fromQty } from '@dalguji/core/amounts.js';
import { useTranslation } from 'react-i18next';
import { findProducts } from '../../db/queries/products.js';
import { useExcelExport } from '../../hooks/useExcelExport.js';

const AS_STORED = [
  'code',
  'name',
  'barcode',
  'spec',
  'unit',
  'buyPrice',
  'sellPrice',
];

/** Returns a function that shares the products of a {filter, terms} as an Excel file. */
export function useProductExport() {
  const { t } = useTranslation();
  const exportList = useExcelExport();
  return args =>
    exportList({
      name: t('products.imports.products'),
      query: findProducts,
      args,
      columns: [
        ...AS_STORED.map(field => [
          t(`products.fields.${field}`),
          product => product[field],
        ]),
        [
          t('products.fields.taxType'),
          product => t(`common.taxTypes.${product.taxType}`),
        ],
        [
          t('products.fields.reorderLevel'),
          product => fromQty(product.reorderLevel),
        ],
        [t('products.fields.onHand'), product => fromQty(product.onHand)],
      ],
    });
}
