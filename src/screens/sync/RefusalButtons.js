import { mayApply, mayDismiss } from '@dalguji/core/attention/rules.js';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ButtonRow,
  showToast,
  useConfirm,
} from '../../components/index.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useUser } from '../../hooks/useUser.js';

/** The owner's two ways out for refused work. Its author is told to wait for him. */
export function RefusalButtons({ entry }) {
  const { t } = useTranslation();
  const user = useUser();
  const perform = usePerform();
  const confirm = useConfirm();

  async function apply() {
    const question = {
      title: t('sync.attention.confirmApply'),
      message: t('sync.attention.applyHint'),
      confirmLabel: t('sync.attention.applyIt'),
    };
    if (await confirm(question)) {
      await perform('applyAttention', { id: entry.id });
      showToast(t('sync.attention.applied'));
    }
  }

  async function dismiss() {
    const question = {
      title: t('sync.attention.confirmDismiss'),
      message: t('sync.attention.dismissHint'),
      confirmLabel: t('sync.attention.dismissIt'),
      danger: true,
    };
    if (await confirm(question)) {
      await perform('dismissAttention', { ids: [entry.id] });
    }
  }

  if (!mayDismiss(user, entry)) {
    return (
      <AppText variant="secondary">{t('sync.attention.ownerDecides')}</AppText>
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="outline"
        label={t('sync.attention.dismiss')}
        onPress={dismiss}
      />
      {mayApply(user, entry) ? (
        <Button
          variant="tonal"
          label={t('sync.attention.apply')}
          onPress={apply}
        />
      ) : null}
    </ButtonRow>
  );
}
