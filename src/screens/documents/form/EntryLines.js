import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  LinkButton,
  ProductPicker,
  Row,
  ScannerSheet,
} from '../../../components/index.js';
import { LineRow } from '../../../components/lines/LineRow.js';
import { LinesCard } from '../../../components/lines/LinesCard.js';
import { priceDetail } from '../../../components/lines/priceDetail.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { LineSheet } from './LineSheet.js';

/** Lines that are picked or scanned, and can be repriced and removed. */
export function EntryLines({ entry, tagsOf = () => [], renderExtra }) {
  const { t } = useTranslation();
  const picker = useSheet();
  const scanner = useSheet();
  const editor = useSheet();
  const { values, errors } = entry;
  const free = { label: t('documents.line.free'), tone: 'warning' };

  return (
    <>
      <LinesCard
        error={errors.lines}
        actions={[
          {
            label: t('documents.form.addProduct'),
            icon: Plus,
            onPress: picker.open,
          },
          {
            label: t('documents.form.scan'),
            icon: ScanBarcode,
            onPress: scanner.open,
          },
        ]}
      >
        {values.lines.length === 0 && !errors.lines && (
          <AppText tone="neutral">{t('documents.form.noLines')}</AppText>
        )}
        {values.lines.map((line, index) => (
          <LineRow
            key={`${index} ${line.productId}`}
            name={line.name}
            detail={priceDetail(line)}
            tags={[line.unitPrice === 0 && free, ...tagsOf(line)]}
            qty={line.qty}
            error={errors.line(index)}
            onChangeQty={qty => entry.changeLine(index, { qty })}
            onPress={() => editor.open(index)}
          >
            {renderExtra?.(line, index)}
            {line.qty === 0 && (
              <Row justify="flex-end">
                <LinkButton
                  icon={Trash}
                  tone="error"
                  label={t('documents.line.remove')}
                  onPress={() => entry.removeLine(index)}
                />
              </Row>
            )}
          </LineRow>
        ))}
      </LinesCard>
      <ProductPicker
        {...picker.props}
        {...entry.pricing}
        onPick={entry.addProduct}
      />
      <ScannerSheet {...scanner.props} onScan={entry.addScanned} />
      {editor.visible && (
        <LineSheet
          line={values.lines[editor.subject]}
          isSale={entry.kind === 'sale'}
          onChange={change => entry.changeLine(editor.subject, change)}
          onRemove={() => entry.removeLine(editor.subject)}
          onClose={editor.close}
        />
      )}
    </>
  );
}
