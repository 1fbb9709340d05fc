import { useTranslation } from 'react-i18next';
import { AppText, Button, ButtonRow, Stack } from '../../components/index.js';
import { useConfirmDiscard } from '../../hooks/useLeaveGuard.js';

/** What confirming would leave out, and the buttons to confirm or give up. */
export function PreviewFooter({ session, plan, onSave }) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const { files, toFix } = session.preview;
  const { count, replacingCount, undecidedCount } = plan;
  const losses = Object.entries({
    undecided: undecidedCount,
    skipped: toFix.length,
    leftIncomplete: plan.incompleteCount,
    filesSkipped:
      count > 0 ? files.filter(file => file.state !== 'read').length : 0,
  }).filter(([, lost]) => lost > 0);

  function saveLabel() {
    if (count === 0 || undecidedCount > 0) {
      return t('imports.preview.nothing');
    }
    return replacingCount > 0
      ? t('imports.revised.confirm', { count })
      : t(`imports.kinds.${session.kindName}.confirm`, { count });
  }

  async function cancel() {
    if (!session.hasAnswers || (await confirmDiscard())) {
      session.clear();
    }
  }

  function pickAgain() {
    session.clear();
    return session.pick();
  }

  if (files.every(file => file.state === 'refused')) {
    return <Button label={t('imports.file.another')} onPress={pickAgain} />;
  }
  return (
    <>
      {losses.length > 0 && (
        <Stack gap="none">
          {losses.map(([name, lost]) => (
            <AppText key={name} variant="secondary" align="center">
              {t(`imports.preview.${name}`, { count: lost })}
            </AppText>
          ))}
        </Stack>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={cancel}
        />
        <Button
          label={saveLabel()}
          disabled={count === 0 || undecidedCount > 0 || plan.loading}
          onPress={onSave}
        />
      </ButtonRow>
    </>
  );
}
