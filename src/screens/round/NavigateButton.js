import {
  NAVIGATION_APPS,
  navigationLink,
} from '@dalguji/core/deliveries/navigationLinks.js';
import { Problem } from '@dalguji/core/Problem.js';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { Button, OptionSheet } from '../../components/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useSetting } from '../../hooks/useSetting.js';
import { useSheet } from '../../hooks/useSheet.js';

/** Opens the driver's navigation app. He is asked which until one has worked. */
export function NavigateButton({ stop }) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const [usualApp, setUsualApp] = useSetting('navigationApp', null);
  const sheet = useSheet();
  const nameOf = app => t(`settings.navigationApps.${app}`);

  async function navigateWith(app) {
    const link = navigationLink(app, stop);
    const isInstalled = await links.canOpen(link);
    setUsualApp(isInstalled ? app : null);
    if (!isInstalled) {
      throw new Problem('round.appMissing', { app: nameOf(app) });
    }
    await links.open(link);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={Navigation}
        label={t('round.navigate')}
        onPress={() => (usualApp ? navigateWith(usualApp) : sheet.open())}
      />
      <OptionSheet
        {...sheet.props}
        title={t('round.whichApp')}
        options={NAVIGATION_APPS.map(app => ({
          value: app,
          label: nameOf(app),
          icon: Navigation,
        }))}
        onPick={navigateWith}
      />
    </>
  );
}
