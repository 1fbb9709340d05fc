import { lineFields } from '@dalguji/core/books/lines.js';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  AmountField,
  Button,
  ButtonRow,
  Checkbox,
  QtyField,
  Sheet,
} from '../../../components/index.js';
import { useZodForm } from '../../../hooks/useZodForm.js';

const rules = lineFields
  .pick({ qty: true, unitPrice: true })
  .extend({ keep: z.boolean() });

/** One line's quantity and price. On a sale, a new price can become the client's. */
export function LineSheet({ line, isSale, onChange, onRemove, onClose }) {
  const { t } = useTranslation();
  const form = useZodForm(rules, { keep: false, ...line });
  const { unitPrice, keep } = form.watch();
  const usual =
    isSale &&
    t('documents.line.usualPrice', {
      source: t(`documents.sources.${line.source}`),
      amount: line.usualPrice,
    });

  const andClose = action => change => {
    onClose();
    action(change);
  };

  return (
    <Sheet
      visible
      title={line.name}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Trash}
            label={t('documents.line.remove')}
            onPress={andClose(onRemove)}
          />
          <Button
            label={t('common.done')}
            onPress={form.handleSubmit(andClose(onChange))}
          />
        </ButtonRow>
      }
    >
      <QtyField
        control={form.control}
        name="qty"
        label={t('common.quantity')}
        unit={line.unit}
      />
      <AmountField
        control={form.control}
        name="unitPrice"
        label={t('common.unitPrice')}
        hint={unitPrice === 0 ? t('documents.line.freeHint') : usual}
      />
      {isSale && unitPrice !== line.usualPrice && (
        <Checkbox
          label={t('documents.line.keep')}
          value={keep}
          onChange={value => form.setValue('keep', value)}
        />
      )}
    </Sheet>
  );
}
