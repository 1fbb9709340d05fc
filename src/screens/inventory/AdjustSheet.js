import { changeByCounts } from '@dalguji/core/books/adjustments.js';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  FilterChips,
  FormSheet,
  QtyField,
  showToast,
  TextField,
} from '../../components/index.js';
import { newId } from '../../db/newId.js';
import { useDb } from '../../hooks/useDb.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { formatQuantity } from '../../i18n/format.js';
import { adjustmentRules, changeOf, MODES } from './adjustment.js';

const USUAL_REASONS = ['damaged', 'expired', 'lost', 'counted'];

export function AdjustSheet({ product, onClose }) {
  const { t } = useTranslation();
  const db = useDb();
  const { id: productId, onHand, unit } = product;
  const form = useZodForm(adjustmentRules(onHand), {
    mode: 'out',
    qty: null,
    reason: '',
  });
  const { control } = form;
  const values = form.watch();

  const before = formatQuantity(onHand, unit);
  const after = formatQuantity(onHand + changeOf(values, onHand), unit);
  const modes = Object.keys(MODES).map(value => ({
    value,
    label: t(`inventory.adjust.modes.${value}`),
  }));
  const reasons = USUAL_REASONS.map(name =>
    t(`inventory.adjust.reasons.${name}`),
  );

  async function save(fields) {
    const qty = changeOf(fields, onHand);
    await db.perform('adjustStock', {
      id: newId(),
      productId,
      qty,
      reason: fields.reason,
      earlierCounts:
        fields.mode === 'count'
          ? await changeByCounts(db.store, productId)
          : null,
    });
    onClose();
    showToast(t('inventory.adjust.saved'));
  }

  return (
    <FormSheet
      title={t('inventory.adjust.title')}
      isDirty={form.formState.isDirty}
      onSave={form.handleSubmit(save)}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="mode"
        hideLabel
        label={t('inventory.adjust.how')}
        options={modes}
      />
      <QtyField
        control={control}
        name="qty"
        label={t('common.quantity')}
        unit={unit}
        hint={
          values.qty === null
            ? t('inventory.adjust.now', { before })
            : t('inventory.adjust.result', { before, after })
        }
      />
      <TextField
        control={control}
        name="reason"
        label={t('inventory.adjust.reason')}
      />
      <FilterChips
        options={reasons.map(label => ({ value: label, label }))}
        value={values.reason}
        onChange={reason =>
          form.setValue('reason', reason, { shouldValidate: true })
        }
      />
    </FormSheet>
  );
}
