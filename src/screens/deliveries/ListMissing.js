import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/index.js';

/** Stands in for a screen about one list while that loads, or once the office has removed it. */
export function ListMissing({ title, query: { loading, error } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title} loading={loading} error={error}>
      <EmptyState
        icon={Truck}
        title={t('deliveries.gone.title')}
        message={t('deliveries.gone.message')}
        action={{
          label: t('deliveries.gone.action'),
          onPress: () => navigation.popTo('Deliveries'),
        }}
      />
    </Screen>
  );
}
