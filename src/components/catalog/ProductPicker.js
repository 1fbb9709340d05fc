import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  findProducts,
  freeProductCode,
  productsByIds,
  scannedProductId,
} from '../../db/queries/products.js';
import { useDb } from '../../hooks/useDb.js';
import { useSheet } from '../../hooks/useSheet.js';
import { useUser } from '../../hooks/useUser.js';
import { formatQuantity, formatWon, joinParts } from '../../i18n/format.js';
import { ListRow } from '../lists/ListRow.js';
import { FormSheet } from '../sheets/FormSheet.js';
import { Sheet } from '../sheets/Sheet.js';
import { PickerList } from './PickerList.js';
import { ProductNameFields, ProductPriceFields } from './ProductFields.js';
import { useProductForm } from './useCatalogForm.js';
import { useChoices } from './useChoices.js';

const PRODUCTS = {
  find: findProducts,
  byIds: productsByIds,
  recentKey: 'recentProducts',
};

function NewProductSheet({ start, onSaved, onClose }) {
  const { t } = useTranslation();
  const { form, submit } = useProductForm(start);
  return (
    <FormSheet
      title={t('products.new')}
      isDirty={form.formState.isDirty}
      onSave={submit(onSaved)}
      onClose={onClose}
    >
      <ProductNameFields form={form} />
      <ProductPriceFields form={form} />
    </FormSheet>
  );
}

function ProductChoice({ product, onPress }) {
  const { t } = useTranslation();
  // A driver's phone holds no stock.
  const knowsStock = useUser().role !== 'driver';
  return (
    <ListRow
      flat
      title={product.name}
      subtitle={joinParts(product.code, product.spec)}
      chip={
        product.source !== 'product' && {
          label: t('products.clientPrice'),
          tone: 'active',
        }
      }
      value={formatWon(product.unitPrice)}
      valueNote={
        knowsStock &&
        t('products.inStock', {
          stock: formatQuantity(product.onHand, product.unit),
        })
      }
      onPress={onPress}
    />
  );
}

function ProductChoices({ clientId, priceKind, ...picker }) {
  const db = useDb();
  const { search, query, pick, pickById } = useChoices(PRODUCTS, picker, {
    clientId,
    priceKind,
  });
  const adding = useSheet();
  const [unknownBarcode, setUnknownBarcode] = useState(null);

  async function scan(code) {
    const id = await scannedProductId(db, { code });
    if (id) {
      await pickById({ id });
    } else {
      setUnknownBarcode(code);
      search.bar.onChange(code);
    }
  }

  async function add() {
    const field = search.text === unknownBarcode ? 'barcode' : 'name';
    adding.open({ [field]: search.text, code: await freeProductCode(db) });
  }

  return (
    <>
      <PickerList
        area="products"
        icon={Package}
        search={search}
        query={query}
        renderRow={product => (
          <ProductChoice product={product} onPress={() => pick(product)} />
        )}
        onScan={scan}
        onAdd={add}
      />
      {adding.visible && (
        <NewProductSheet
          start={adding.subject}
          onSaved={pickById}
          onClose={adding.close}
        />
      )}
    </>
  );
}

/** The one way a product is chosen: by search, by scan, or by adding it there and then. */
export function ProductPicker({ visible, ...choices }) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t('products.pick')}
      onClose={choices.onClose}
      tall
      scroll={false}
    >
      <ProductChoices {...choices} />
    </Sheet>
  );
}
