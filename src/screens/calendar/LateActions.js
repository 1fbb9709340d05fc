import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/index.js';
import { useCall } from '../../hooks/useCall.js';

/** What to do about a client whose order has not come. */
export function LateActions({ client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const call = useCall();
  return (
    <ButtonRow>
      {client.phone ? (
        <Button
          variant="outline"
          icon={Phone}
          label={t('common.call')}
          onPress={() => call(client.phone)}
        />
      ) : null}
      <Button
        variant="tonal"
        label={t('orders.form.repeat')}
        onPress={() =>
          navigation.push('OrderForm', {
            clientId: client.id,
            repeatLast: true,
          })
        }
      />
    </ButtonRow>
  );
}
