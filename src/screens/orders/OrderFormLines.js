import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { ProductPicker, ScannerSheet } from '../../components/index.js';
import { LineRow } from '../../components/lines/LineRow.js';
import { LinesCard } from '../../components/lines/LinesCard.js';
import { priceDetail } from '../../components/lines/priceDetail.js';
import { useSheet } from '../../hooks/useSheet.js';
import { formatQuantity } from '../../i18n/format.js';

/** A stepper for each of the client's usual products, and for any that is added. */
export function OrderFormLines({ entry }) {
  const { t } = useTranslation();
  const picker = useSheet();
  const scanner = useSheet();
  const stockTag = ({ qty, onHand, unit }) =>
    qty > 0 &&
    qty > onHand && {
      tone: 'warning',
      label: t('orders.needs.stock', { qty: formatQuantity(onHand, unit) }),
    };
  return (
    <>
      <LinesCard
        actions={[
          {
            icon: Plus,
            label: t('documents.form.addProduct'),
            onPress: picker.open,
          },
          {
            icon: ScanBarcode,
            label: t('orders.form.scan'),
            onPress: scanner.open,
          },
        ]}
      >
        {entry.rows.map(row => (
          <LineRow
            key={row.id}
            name={nameWithSize(row)}
            detail={priceDetail(row)}
            tags={[stockTag(row)]}
            qty={row.qty}
            onChangeQty={qty => entry.setQty(row.id, qty)}
          />
        ))}
      </LinesCard>
      <ProductPicker
        {...picker.props}
        clientId={entry.values.clientId}
        onPick={product => entry.addOne(product.id)}
      />
      <ScannerSheet {...scanner.props} onScan={entry.addScanned} />
    </>
  );
}
