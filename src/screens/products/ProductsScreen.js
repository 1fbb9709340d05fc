import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExcelSheet } from '../../components/catalog/ExcelSheet.js';
import {
  Button,
  ButtonRow,
  Screen,
  SearchBar,
  Tabs,
  useConfirm,
} from '../../components/index.js';
import { scannedProduct } from '../../db/queries/products.js';
import { useDb } from '../../hooks/useDb.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useSheet } from '../../hooks/useSheet.js';
import { ProductList } from './ProductList.js';
import { useProductExport } from './useProductExport.js';

const FILTERS = ['all', 'low', 'archived'];

export function ProductsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const db = useDb();
  const confirm = useConfirm();
  const search = useSearch();
  const excel = useSheet();
  const exportProducts = useProductExport();
  const [filter, setFilter] = useState(route.params?.lowStock ? 'low' : 'all');

  async function openScanned(code) {
    const product = await scannedProduct(db, { code });
    const offer = {
      title: t('products.unknownBarcode'),
      message: code,
      confirmLabel: t('products.addNew'),
    };
    if (product) {
      navigation.navigate('ProductStock', { productId: product.id });
    } else if (await confirm(offer)) {
      navigation.navigate('ProductForm', { barcode: code });
    }
  }

  return (
    <Screen
      title={t('products.title')}
      scroll={false}
      action={{
        icon: FileSpreadsheet,
        label: t('common.excel'),
        onPress: excel.open,
      }}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('inventory.count.title')}
            onPress={() => navigation.navigate('Stocktake')}
          />
          <Button
            icon={Plus}
            label={t('products.add')}
            onPress={() => navigation.navigate('ProductForm')}
          />
        </ButtonRow>
      }
    >
      <SearchBar
        {...search.bar}
        placeholder={t('products.search')}
        onScan={openScanned}
      />
      <Tabs
        tabs={FILTERS.map(value => ({
          value,
          label: t(`products.filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
        renderPage={page => <ProductList filter={page} search={search} />}
      />
      <ExcelSheet
        {...excel.props}
        area="products"
        kinds={['products', 'stock', 'prices']}
        onExport={() => exportProducts({ filter, terms: search.terms })}
      />
    </Screen>
  );
}
