import { countStock } from '@dalguji/core/books/counts.js';
import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import { useTranslation } from 'react-i18next';
import {
  FormSheet,
  LinkButton,
  QtyField,
  Row,
} from '../../components/index.js';
import { useDb } from '../../hooks/useDb.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { formatQuantity } from '../../i18n/format.js';
import { saveCount } from './saveCount.js';

const rules = countStock.payload.pick({ qty: true });

/** Takes one product's count after another, and stays open so that the keypad does. */
export function CountSheet({ product, isLast, onNext, onClose }) {
  const { t } = useTranslation();
  const db = useDb();
  const { id: productId, onHand, unit } = product;
  const form = useZodForm(rules, { qty: null });
  const typed = form.watch('qty');
  const isEmpty = typed === null;
  const before = formatQuantity(onHand, unit);

  function goOn() {
    form.resetField('qty');
    onNext();
  }

  async function save({ qty }) {
    const reason = t('inventory.adjust.reasons.counted');
    await saveCount(db, { productId, qty, reason });
    goOn();
  }

  return (
    <FormSheet
      title={nameWithSize(product)}
      isDirty={!isEmpty}
      saveLabel={isLast ? t('common.save') : t('inventory.count.saveAndNext')}
      onSave={form.handleSubmit(save)}
      onClose={onClose}
    >
      <QtyField
        autoFocus
        control={form.control}
        name="qty"
        label={t('inventory.adjust.modes.count')}
        unit={unit}
        hint={
          isEmpty
            ? t('inventory.adjust.now', { before })
            : t('inventory.adjust.result', {
                before,
                after: formatQuantity(typed, unit),
              })
        }
      />
      <Row justify="flex-end">
        <LinkButton label={t('inventory.count.skip')} onPress={goOn} />
      </Row>
    </FormSheet>
  );
}
