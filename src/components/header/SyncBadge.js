import { useNavigation } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { joinParts } from '../../i18n/format.js';
import { colors, radius, sizes, space } from '../../theme/tokens.js';
import { Touchable } from '../buttons/Touchable.js';
import { Row } from '../layout/Row.js';
import { AppText } from '../text/AppText.js';
import { Icon } from '../text/Icon.js';

const ICONS = {
  synced: CloudCheck,
  syncing: RefreshCw,
  pending: CloudUpload,
  offline: CloudOff,
};

/** Offline is normal, so this is all that says so. The dot means Needs attention. */
export function SyncBadge() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, pending, attention } = useSyncStatus();
  return (
    <Touchable
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.target}
    >
      <Row gap="xs" style={styles.badge}>
        <Icon icon={ICONS[state]} onBrand size={15} />
        <AppText variant="chip" onBrand numberOfLines={1}>
          {joinParts(t(`sync.states.${state}`), pending)}
        </AppText>
        {attention > 0 && <View style={styles.dot} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: sizes.touch, justifyContent: 'center' },
  badge: {
    paddingHorizontal: space.sm + space.xxs,
    paddingVertical: space.xs + 1,
    borderRadius: radius.pill,
    backgroundColor: colors.onBrandWash,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
