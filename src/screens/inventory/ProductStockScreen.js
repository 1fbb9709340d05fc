import PackageOpen from 'lucide-react-native/icons/package-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  PagedList,
  Screen,
  Tabs,
} from '../../components/index.js';
import {
  productLots,
  productMoves,
  productStock,
} from '../../db/queries/stock.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSheet } from '../../hooks/useSheet.js';
import { AdjustSheet } from './AdjustSheet.js';
import { LotCard, MoveCard } from './StockCards.js';
import { StockSummary } from './StockSummary.js';

const rowsOfTab = (db, args) =>
  args.tab === 'lots' ? productLots(db, args) : productMoves(db, args);

export function ProductStockScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { productId } = route.params;
  const [tab, setTab] = useState('lots');
  const adjusting = useSheet();
  const { data: product, error } = useQuery(productStock, { productId });
  const query = usePagedQuery(rowsOfTab, { productId, tab });
  const nextLot = query.rows.find(row => row.qtyLeft > 0);

  return (
    <Screen
      title={t('inventory.title')}
      scroll={false}
      loading={!product}
      error={error}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('inventory.editProduct')}
            onPress={() => navigation.navigate('ProductForm', { productId })}
          />
          <Button
            label={t('inventory.adjust.title')}
            onPress={adjusting.open}
          />
        </ButtonRow>
      }
    >
      <PagedList
        query={query}
        header={
          <>
            <StockSummary product={product} />
            <Tabs
              tabs={[
                { value: 'lots', label: t('inventory.lots') },
                { value: 'history', label: t('inventory.history') },
              ]}
              value={tab}
              onChange={setTab}
            />
          </>
        }
        empty={{
          icon: PackageOpen,
          title: t('inventory.empty'),
          message: t('inventory.emptyHint'),
          action: {
            label: t('documents.purchase.new'),
            onPress: () =>
              navigation.navigate('DocumentForm', { kind: 'purchase' }),
          },
        }}
        renderRow={row =>
          row.receivedAt ? (
            <LotCard lot={row} unit={product.unit} isNext={row === nextLot} />
          ) : (
            <MoveCard move={row} unit={product.unit} />
          )
        }
      />
      {adjusting.visible && (
        <AdjustSheet product={product} onClose={adjusting.close} />
      )}
    </Screen>
  );
}
