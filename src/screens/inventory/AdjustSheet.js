import { useTranslation } from 'react-i18next';
import {
  Choice,
  FormSheet,
  Notice,
  QtyField,
  ReasonField,
  showToast,
} from '../../components/index.js';
import { newId } from '../../db/newId.js';
import { useDb } from '../../hooks/useDb.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { formatQuantity } from '../../i18n/format.js';
import { adjustmentRules, changeOf, MODES } from './adjustment.js';
import { saveCount } from './saveCount.js';

const USUAL_REASONS = ['damaged', 'expired', 'lost'];

export function AdjustSheet({ product, onClose }) {
  const { t } = useTranslation();
  const db = useDb();
  const { id: productId, onHand, unit } = product;
  const form = useZodForm(adjustmentRules, {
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

  /** A count brings its own reason, unless another was given. */
  function setMode(mode) {
    const counted = t('inventory.adjust.reasons.counted');
    form.setValue('mode', mode, { shouldValidate: true });
    if (['', counted].includes(values.reason)) {
      form.setValue('reason', mode === 'count' ? counted : '');
    }
  }

  async function save(fields) {
    const { reason } = fields;
    if (fields.mode === 'count') {
      await saveCount(db, { productId, qty: fields.qty, reason });
    } else {
      const qty = changeOf(fields, onHand);
      await db.perform('adjustStock', { id: newId(), productId, qty, reason });
    }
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
      <Choice
        hideLabel
        label={t('inventory.adjust.how')}
        options={modes}
        value={values.mode}
        onChange={setMode}
      />
      {values.mode === 'count' && (
        <Notice tone="active" message={t('inventory.adjust.countVans')} />
      )}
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
      <ReasonField
        control={control}
        label={t('inventory.adjust.reason')}
        usual={reasons}
      />
    </FormSheet>
  );
}
