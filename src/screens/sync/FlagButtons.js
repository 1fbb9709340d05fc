import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/index.js';
import { usePerform } from '../../hooks/usePerform.js';

const PAGES = {
  documents: docId => ['Document', { docId }],
  payments: paymentId => ['Payment', { paymentId }],
  orders: orderId => ['Order', { orderId }],
  deliveryLists: listId => ['DeliveryList', { listId }],
  products: productId => ['ProductStock', { productId }],
  clients: clientId => ['Client', { clientId }],
  taxInvoices: invoiceId => ['TaxInvoice', { invoiceId }],
};

/** A flagged record is in the books already: it only wants looking at. */
export function FlagButtons({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const perform = usePerform();
  const page = PAGES[entry.refCollection]?.(entry.refId);
  return (
    <ButtonRow>
      {page ? (
        <Button
          variant="outline"
          label={t('sync.attention.view')}
          onPress={() => navigation.navigate(...page)}
        />
      ) : null}
      {entry.state === 'open' ? (
        <Button
          variant="tonal"
          label={t('sync.attention.seen')}
          onPress={() => perform('dismissAttention', { ids: [entry.id] })}
        />
      ) : null}
    </ButtonRow>
  );
}
