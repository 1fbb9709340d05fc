import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  LinkButton,
  ListRow,
  PagedList,
  ProductPicker,
  Row,
  SearchBar,
  SwipeToDelete,
} from '../../components/index.js';
import { clientPriceList } from '../../db/queries/clientPage.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useSheet } from '../../hooks/useSheet.js';
import { formatWon } from '../../i18n/format.js';
import { NO_PRICES, PriceSheet } from './PriceSheet.js';

const LONG_LIST = 10;

function PriceRow({ product, onPress, onRemove }) {
  const { t } = useTranslation();
  const name = nameWithSize(product);
  return (
    <SwipeToDelete
      key={product.id}
      label={t('clients.prices.removeNamed', { name })}
      onDelete={onRemove}
    >
      <ListRow
        title={name}
        chip={
          product.unitPrice < product.buyPrice && {
            label: t('clients.prices.belowCost'),
            tone: 'warning',
          }
        }
        subtitle={t('clients.prices.usual', { price: product.sellPrice })}
        value={formatWon(product.unitPrice)}
        valueNote={t(`clients.prices.sources.${product.source}`)}
        onPress={onPress}
      />
    </SwipeToDelete>
  );
}

/** The prices agreed with a client, under `children`. */
export function PriceList({ client, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const perform = usePerform();
  const search = useSearch();
  const picker = useSheet();
  const editor = useSheet();
  const query = usePagedQuery(clientPriceList, {
    clientId: client.id,
    terms: search.terms,
  });

  const setPrices = (product, prices) =>
    perform('setClientPrices', {
      prices: [{ clientId: client.id, productId: product.id, ...prices }],
    });

  return (
    <>
      <PagedList
        query={query}
        header={
          <>
            {children}
            {client.priceCount > LONG_LIST && (
              <SearchBar {...search.bar} placeholder={t('products.search')} />
            )}
            <Row spread wrap>
              <LinkButton
                icon={Plus}
                label={t('clients.prices.add')}
                onPress={picker.open}
              />
              <LinkButton
                icon={FileSpreadsheet}
                label={t('common.import')}
                onPress={() => navigation.push('Import', { kind: 'prices' })}
              />
            </Row>
          </>
        }
        filtered={search.active}
        empty={{
          icon: Tag,
          title: t('clients.prices.empty'),
          message: t('clients.prices.emptyHint'),
        }}
        renderRow={product => (
          <PriceRow
            product={product}
            onPress={() => editor.open(product)}
            onRemove={() => setPrices(product, NO_PRICES)}
          />
        )}
      />
      <ProductPicker
        {...picker.props}
        clientId={client.id}
        onPick={editor.open}
      />
      {editor.visible && (
        <PriceSheet
          product={editor.subject}
          onSave={prices => setPrices(editor.subject, prices)}
          onClose={editor.close}
        />
      )}
    </>
  );
}
