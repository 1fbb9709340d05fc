import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/sheets/ConfirmProvider.js';
import { useDevice } from './useDevice.js';

/**
 * Returns `ask()`, which resolves to whether 'location', 'camera' or 'bluetooth'
 * may be used. It says why before the system asks, and after a refusal it
 * offers the phone's settings.
 */
export function usePermission(kind) {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const confirm = useConfirm();

  return useCallback(async () => {
    const cancelLabel = t('common.permissions.notNow');
    const explain = () =>
      confirm({
        title: t(`common.permissions.${kind}.title`),
        message: t(`common.permissions.${kind}.why`),
        confirmLabel: t('common.permissions.allow'),
        cancelLabel,
      });
    const offerSettings = () =>
      confirm({
        title: t(`common.permissions.${kind}.off`),
        message: t('common.permissions.howToAllow'),
        confirmLabel: t('common.permissions.openSettings'),
        cancelLabel,
      });

    let status = await permissions.check(kind);
    if (status === 'denied') {
      if (!(await explain())) {
        return false;
      }
      status = await permissions.request(kind);
    }
    if (status !== 'granted' && (await offerSettings())) {
      await permissions.openSettings();
    }
    return status === 'granted';
  }, [confirm, kind, permissions, t]);
}
