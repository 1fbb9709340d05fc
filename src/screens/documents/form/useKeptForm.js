import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { newId } from '../../../db/newId.js';
import { halfEnteredKey } from '../../../db/queries/halfEntered.js';
import { useDraft } from '../../../hooks/useDraft.js';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard.js';
import { useToday } from '../../../hooks/useToday.js';
import { useZodForm } from '../../../hooks/useZodForm.js';

const hasGoods = ({ lines }) => lines.some(line => line.qty > 0);

// A form that was not given a date is dated the day it is finished.
const undated = ({ date, ...values }, today) =>
  date === today ? values : { ...values, date };

/**
 * A document's form that outlives the app being killed: every change is stored
 * for `halfEntered` to find, until the form is left.
 */
export function useKeptForm(rules, start) {
  const today = useToday();
  const [id] = useState(() => start.id ?? newId());
  const form = useZodForm(rules, { date: today, ...start, id });
  const values = useWatch({ control: form.control });
  const { save, clear } = useDraft(halfEnteredKey(id));

  const isUnsaved =
    (form.formState.isDirty || values.resumed) && hasGoods(values);
  const leave = useLeaveGuard(isUnsaved, { onDiscard: clear });

  useEffect(() => {
    if (isUnsaved) {
      save(undated(values, today));
    } else {
      clear();
    }
  }, [isUnsaved, values, today, save, clear]);

  async function forgetAndLeave(go) {
    await clear();
    leave(go);
  }

  return { form, values, leave: forgetAndLeave };
}
