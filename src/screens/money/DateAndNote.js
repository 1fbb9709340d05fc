import { useTranslation } from 'react-i18next';
import { DateField, Fold, TextField } from '../../components/index.js';

/** A form's date and note, folded away with the date in view. */
export function DateAndNote({ form }) {
  const { t } = useTranslation();
  const { errors } = form.formState;
  return (
    <Fold
      title={t('documents.form.dateAndNote', { date: form.watch('date') })}
      forceOpen={Boolean(errors.date ?? errors.note)}
    >
      <DateField control={form.control} name="date" label={t('common.date')} />
      <TextField
        control={form.control}
        name="note"
        label={t('common.note')}
        multiline
      />
    </Fold>
  );
}
