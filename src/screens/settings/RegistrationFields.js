import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/index.js';

/** What a business's registration certificate (사업자등록증) says. */
export function RegistrationFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('settings.business.name')}
      />
      <TextField
        control={control}
        name="regNo"
        label={t('settings.business.regNo')}
        placeholder="000-00-00000"
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="representative"
        label={t('settings.business.representative')}
        autoComplete="name"
      />
      <TextField
        control={control}
        name="address"
        label={t('common.address')}
        hint={t('settings.business.addressHint')}
        autoComplete="street-address"
      />
    </>
  );
}
