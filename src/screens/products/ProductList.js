import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, PagedList } from '../../components/index.js';
import { findProducts } from '../../db/queries/products.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { formatQuantity, formatWon, joinParts } from '../../i18n/format.js';

function stockChip(t, { onHand, low }) {
  if (onHand < 0) {
    return { label: t('products.belowZero'), tone: 'error' };
  }
  return low ? { label: t('products.low'), tone: 'warning' } : null;
}

// Rows are memoised so that a key press in the search box does not redraw them.
const ProductRow = memo(({ product }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chip = stockChip(t, product);
  return (
    <ListRow
      title={product.name}
      chip={chip}
      subtitle={joinParts(
        product.code,
        product.spec,
        product.taxType === 'exempt' && t('common.taxTypes.exempt'),
      )}
      value={formatQuantity(product.onHand, product.unit)}
      valueTone={chip?.tone}
      valueNote={formatWon(product.sellPrice)}
      onPress={() =>
        navigation.navigate('ProductStock', { productId: product.id })
      }
    />
  );
});

export function ProductList({ filter, search }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(findProducts, { filter, terms: search.terms });
  const empty = {
    all: {
      icon: Package,
      title: t('products.empty.title'),
      message: t('products.empty.message'),
      action: {
        icon: FileSpreadsheet,
        label: t('common.import'),
        onPress: () => navigation.navigate('Import', { kind: 'products' }),
      },
    },
    low: {
      icon: PackageCheck,
      tone: 'done',
      title: t('products.empty.low'),
      message: t('products.empty.lowHint'),
    },
    archived: {
      icon: Archive,
      title: t('products.empty.archived'),
      message: t('products.empty.archivedHint'),
    },
  };
  return (
    <PagedList
      query={query}
      topKey={search.text}
      filtered={search.active}
      empty={empty[filter]}
      renderRow={product => <ProductRow product={product} />}
    />
  );
}
