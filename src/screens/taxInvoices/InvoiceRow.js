import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Checkbox, ListRow } from '../../components/index.js';
import { useToday } from '../../hooks/useToday.js';
import { formatWon, joinParts } from '../../i18n/format.js';
import { invoiceChip } from './invoiceChip.js';

/** An invoice in a list. With a `selection` it is ticked rather than opened. */
export function InvoiceRow({ invoice, selection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { id, clientName, amendReason } = invoice;
  const number = invoice.number ?? t('taxInvoices.numberPending');

  const isTickable = selection && invoice.state === 'issued';
  const tick = () => selection.toggle(id);
  const open = () => navigation.navigate('TaxInvoice', { invoiceId: id });

  const checkbox = isTickable && (
    <Checkbox
      hideLabel
      label={joinParts(clientName, number)}
      value={selection.has(id)}
      onChange={tick}
    />
  );
  return (
    <ListRow
      leading={checkbox}
      title={clientName}
      subtitle={number}
      chip={invoiceChip(invoice, today)}
      value={formatWon(invoice.total)}
      valueNote={amendReason && t(`taxInvoices.reasons.${amendReason}`)}
      onPress={isTickable ? tick : open}
    />
  );
}
