import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen.js';
import { colors, radius, sizes, space } from '../../theme/tokens.js';
import { Touchable } from '../buttons/Touchable.js';
import { Row } from '../layout/Row.js';
import { Icon } from '../text/Icon.js';
import { SyncBadge } from './SyncBadge.js';
import { Wordmark } from './Wordmark.js';

const BrandRow = memo(() => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.brandRow}>
      <Wordmark />
      <Row gap="xs" justify="flex-end" grow>
        <SyncBadge />
        <Touchable
          label={t('common.profile')}
          onPress={() => navigation.navigate('Settings')}
          style={styles.profile}
        >
          <View style={styles.disc}>
            <Icon icon={User} tone="brand" size={18} />
          </View>
        </Touchable>
      </Row>
    </Row>
  );
});

/** The brand row over a title row. It gives way to the map and the keyboard. */
export function Header({ compact, children }) {
  const { top } = useSafeAreaInsets();
  const isTyping = useKeyboardOpen();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      {!compact && !isTyping && <BrandRow />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.brand },
  brandRow: {
    minHeight: sizes.control,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  profile: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { padding: 7, borderRadius: radius.pill, backgroundColor: colors.card },
});
