import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/index.js';

const LOOKS = {
  exact: { tone: 'done', icon: MapPin },
  pin: { tone: 'done', icon: MapPin },
  near: { tone: 'active', icon: MapPin },
  none: { tone: 'warning', icon: MapPinOff },
};

/** How well a client's place is known, and the way to set it by hand. */
export function LocationNotice({ client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const located = client.located ?? 'none';
  return (
    <Notice
      {...LOOKS[located]}
      message={t(`clients.location.${located}`)}
      action={{
        label: client.located
          ? t('clients.location.adjust')
          : t('clients.location.place'),
        onPress: () =>
          navigation.navigate('ClientPin', { clientId: client.id }),
      }}
    />
  );
}
