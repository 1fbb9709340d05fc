import { dayOf } from '@dalguji/core/days.js';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListRow,
  Notice,
  PagedList,
  Screen,
  SearchBar,
} from '../../components/index.js';
import { findProducts } from '../../db/queries/products.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useToday } from '../../hooks/useToday.js';
import { formatQuantity, joinParts } from '../../i18n/format.js';
import { CountSheet } from './CountSheet.js';

const ROWS_READ_AHEAD = 5;

function CountRow({ product, onPress }) {
  const { t } = useTranslation();
  const today = useToday();
  const { countedAt } = product;
  const isCounted = countedAt !== null && dayOf(countedAt) === today;
  return (
    <ListRow
      title={product.name}
      chip={isCounted && { label: t('inventory.count.done'), tone: 'done' }}
      subtitle={joinParts(product.code, product.spec)}
      value={formatQuantity(product.onHand, product.unit)}
      onPress={onPress}
    />
  );
}

export function StocktakeScreen() {
  const { t } = useTranslation();
  const search = useSearch();
  const query = usePagedQuery(findProducts, { terms: search.terms });
  const [productId, setProductId] = useState(null);
  const index = query.rows.findIndex(product => product.id === productId);
  const next = query.rows[index + 1];

  function goToNext() {
    setProductId(next?.id ?? null);
    if (index + ROWS_READ_AHEAD >= query.rows.length) {
      query.loadMore();
    }
  }

  return (
    <Screen title={t('inventory.count.title')} scroll={false}>
      <SearchBar {...search.bar} placeholder={t('products.search')} />
      <PagedList
        query={query}
        topKey={search.text}
        filtered={search.active}
        header={
          <Notice
            tone="active"
            title={t('inventory.count.how')}
            message={t('inventory.adjust.countVans')}
          />
        }
        empty={{ icon: Package, title: t('products.empty.title') }}
        renderRow={product => (
          <CountRow
            product={product}
            onPress={() => setProductId(product.id)}
          />
        )}
      />
      {index >= 0 && (
        <CountSheet
          product={query.rows[index]}
          isLast={!next}
          onNext={goToNext}
          onClose={() => setProductId(null)}
        />
      )}
    </Screen>
  );
}
