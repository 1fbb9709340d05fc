import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/index.js';
import { useSession } from '../../hooks/useSession.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';

/** Signs out after asking, with a warning if work is still waiting on this phone. */
export function useSignOut() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { signOut } = useSession();
  const { pending } = useSyncStatus();

  const plain = {
    message: t('settings.signOut.effect'),
    confirmLabel: t('settings.signOut.title'),
  };
  const warning = {
    message: t('settings.signOut.unsent', { count: pending }),
    confirmLabel: t('settings.signOut.anyway'),
    danger: true,
  };

  return async () => {
    const question = pending > 0 ? warning : plain;
    if (await confirm({ title: t('settings.signOut.question'), ...question })) {
      signOut();
    }
  };
}
