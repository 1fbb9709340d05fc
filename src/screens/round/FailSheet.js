import { failReasonField } from '@dalguji/core/deliveries/rounds.js';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, FormSheet, Row, TextField } from '../../components/index.js';
import { useZodForm } from '../../hooks/useZodForm.js';

const USUAL_REASONS = ['closed', 'absent', 'refused', 'notFound', 'noGoods'];

const failure = z.object({ reason: failReasonField });

/** Asks why a stop could not be delivered. The usual reasons are one tap. */
export function FailSheet({ onFail, onClose }) {
  const { t } = useTranslation();
  const form = useZodForm(failure, { reason: '' });
  const reasons = USUAL_REASONS.map(reason =>
    t(`round.fail.reasons.${reason}`),
  );
  return (
    <FormSheet
      title={t('round.fail.title')}
      isDirty={form.formState.isDirty}
      saveLabel={t('round.fail.save')}
      onSave={form.handleSubmit(({ reason }) => onFail(reason))}
      onClose={onClose}
    >
      <Row wrap>
        {reasons.map(reason => (
          <Button
            key={reason}
            variant="tonal"
            label={reason}
            onPress={() =>
              form.setValue('reason', reason, { shouldValidate: true })
            }
          />
        ))}
      </Row>
      <TextField
        control={form.control}
        name="reason"
        label={t('round.fail.reason')}
        hint={t('round.fail.hint')}
      />
    </FormSheet>
  );
}
