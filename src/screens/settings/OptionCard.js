import { useTranslation } from 'react-i18next';
import { MenuCard, OptionSheet } from '../../components/index.js';
import { useSheet } from '../../hooks/useSheet.js';

/** A setting with a few values. It shows the chosen one and opens the rest. */
export function OptionCard({ icon, title, options, value, onPick }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <MenuCard
        icon={icon}
        title={title}
        subtitle={chosen?.label ?? t('settings.notChosen')}
        onPress={() => sheet.open()}
      />
      <OptionSheet
        {...sheet.props}
        title={title}
        options={options}
        value={value}
        onPick={onPick}
      />
    </>
  );
}
