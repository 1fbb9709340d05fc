import { useNavigation } from '@react-navigation/native';
import Boxes from 'lucide-react-native/icons/boxes';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { Button, OptionSheet } from '../../components/index.js';
import { shortagesBySupplier } from '../../db/queries/orderNeeds.js';
import { useDb } from '../../hooks/useDb.js';
import { useSheet } from '../../hooks/useSheet.js';
import { i18n } from '../../i18n/index.js';
import { itemsText } from '../documents/wording.js';

const optionFor = ({ clientId, products }, label, icon) => ({
  value: clientId ?? label,
  label,
  icon,
  hint: itemsText({ firstItem: products[0].name, lineCount: products.length }),
  purchase: { clientId, products },
});

/** A purchase from each supplier, or one of everything from whoever the user picks. */
function optionsFor(purchases) {
  const everything = { products: purchases.flatMap(each => each.products) };
  return [
    ...purchases.map(purchase =>
      purchase.clientId
        ? optionFor(purchase, purchase.clientName, Store)
        : optionFor(purchase, i18n.t('orders.needs.noSupplier'), PackageSearch),
    ),
    optionFor(everything, i18n.t('orders.needs.oneSupplier'), Boxes),
  ];
}

/** Opens a purchase of what a day is short of, asking first if it comes from several suppliers. */
export function PurchaseButton({ date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const db = useDb();
  const suppliers = useSheet();
  const options = suppliers.subject ?? [];

  const open = ({ clientId = null, products = [] } = {}) =>
    navigation.push('DocumentForm', {
      kind: 'purchase',
      clientId,
      wanted: products.map(({ productId, qty }) => ({ productId, qty })),
    });

  async function start() {
    const purchases = await shortagesBySupplier(db, { date });
    if (purchases.length > 1) {
      suppliers.open(optionsFor(purchases));
    } else {
      open(purchases[0]);
    }
  }

  return (
    <>
      <Button label={t('orders.needs.buy')} onPress={start} />
      <OptionSheet
        {...suppliers.props}
        title={t('orders.needs.whichSupplier')}
        options={options}
        onPick={value =>
          open(options.find(option => option.value === value).purchase)
        }
      />
    </>
  );
}
