import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  LinkButton,
  Row,
  Screen,
  StatusChip,
  TextField,
} from '../../components/index.js';
import { RegistrationFields } from './RegistrationFields.js';
import { useBusinessForm } from './useBusinessForm.js';

function PlaceChip({ isOnMap, position }) {
  const { t } = useTranslation();
  if (position) {
    return <StatusChip tone="active" label={t('settings.business.here')} />;
  }
  return isOnMap ? (
    <StatusChip tone="done" label={t('settings.business.located')} />
  ) : (
    <StatusChip tone="warning" label={t('settings.business.notLocated')} />
  );
}

export function BusinessDetailsScreen() {
  const { t } = useTranslation();
  const { control, isOnMap, position, takePosition, save } = useBusinessForm();
  const field = name => ({
    control,
    name,
    label: t(`settings.business.${name}`),
  });

  return (
    <Screen
      title={t('settings.business.title')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <Card title={t('settings.business.registration')} gap="md">
        <RegistrationFields control={control} />
        <Row spread wrap>
          <PlaceChip isOnMap={isOnMap} position={position} />
          <LinkButton
            icon={LocateFixed}
            label={t('settings.business.useHere')}
            onPress={takePosition}
          />
        </Row>
        <TextField {...field('businessType')} />
        <TextField {...field('businessItem')} />
      </Card>
      <Card title={t('settings.business.contact')} gap="md">
        <TextField {...field('phone')} inputMode="tel" />
        <TextField
          {...field('email')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          {...field('bankAccount')}
          hint={t('settings.business.bankAccountHint')}
        />
      </Card>
    </Screen>
  );
}
