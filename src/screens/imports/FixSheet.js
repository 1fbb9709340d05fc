import { qty } from '@dalguji/core/fields.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  AmountField,
  ClientPicker,
  DateDialog,
  FormSheet,
  NumberField,
  ProductPicker,
  QtyField,
  TextField,
} from '../../components/index.js';
import { useToday } from '../../hooks/useToday.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { causeOf, fieldName } from './wording.js';

const FIELDS = {
  qty: QtyField,
  won: AmountField,
  count: NumberField,
  text: TextField,
};

function ValueSheet({
  fix: { type, title, unit, rule = qty, problem },
  onSave,
  onClose,
}) {
  const { t } = useTranslation();
  const form = useZodForm(z.object({ value: rule }), {
    value: type === 'text' ? problem.details.text : null,
  });
  const Field = FIELDS[type];
  const save = form.handleSubmit(({ value }) => {
    onClose();
    onSave(value);
  });
  return (
    <FormSheet
      title={title}
      isDirty={form.formState.isDirty}
      saveLabel={t('common.done')}
      onSave={save}
      onClose={onClose}
    >
      <Field
        control={form.control}
        name="value"
        label={fieldName(problem.field)}
        hint={causeOf(problem)}
        autoFocus
        onSubmitEditing={save}
        {...(unit && { unit })}
      />
    </FormSheet>
  );
}

/** Asks for whatever mends a row: a client, a product, a day or a typed value. */
export function FixSheet({ fix, session, onClose }) {
  const today = useToday();
  const answer = value => session.answer(fix.fileIndex, fix.key, value);
  const picker = {
    visible: true,
    suggestedIds: fix.candidates?.map(record => record.id),
    onPick: record => session.choose(fix.fileIndex, fix.key, record.id),
    onClose,
  };
  switch (fix.type) {
    case 'client':
      // An unknown client is mostly a new one, whose form takes the name from the search.
      return (
        <ClientPicker
          {...picker}
          initialText={fix.search}
          type={session.kind.isForCustomers ? 'customer' : undefined}
        />
      );
    case 'product':
      return <ProductPicker {...picker} />;
    case 'day':
      return (
        <DateDialog visible value={today} onPick={answer} onClose={onClose} />
      );
    default:
      return <ValueSheet fix={fix} onSave={answer} onClose={onClose} />;
  }
}
