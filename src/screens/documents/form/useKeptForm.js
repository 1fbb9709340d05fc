import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { newId } from '../../../db/newId.js';
import { useHalfEntered } from '../../../hooks/useHalfEntered.js';
import { useToday } from '../../../hooks/useToday.js';
import { useZodForm } from '../../../hooks/useZodForm.js';

const hasGoods = ({ lines }) => lines.some(line => line.qty > 0);

// A form that was not given a date is dated the day it is finished.
const undated = ({ date, ...values }, today) =>
  date === today ? values : { ...values, date };

/** A document's form that outlives the app being killed. */
export function useKeptForm(rules, start) {
  const today = useToday();
  const [id] = useState(() => start.id ?? newId());
  const form = useZodForm(rules, { date: today, ...start, id });
  const values = useWatch({ control: form.control });

  const isUnsaved =
    (form.formState.isDirty || values.resumed) && hasGoods(values);
  const unsaved = useMemo(
    () => (isUnsaved ? undated(values, today) : null),
    [isUnsaved, values, today],
  );
  const leave = useHalfEntered('documents', id, unsaved);

  return { form, values, leave };
}
