import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  BrandPanel,
  LinkButton,
  Stack,
} from '../../components/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen.js';
import { colors, sizes, space } from '../../theme/tokens.js';

// Room for a field's error and the button under it, above the keyboard.
const CLEARANCE = 2 * sizes.control + space.lg;

/**
 * The frame of the screens that come before Home. The `first` has no way back, and
 * one that is `roomy` shows the whole brand panel.
 */
export function EntryPage({ first, roomy, title, intro, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { KeyboardAwareScrollView } = useDevice().views;
  const { top, bottom } = useSafeAreaInsets();
  const isTyping = useKeyboardOpen();

  return (
    <View style={styles.page}>
      <KeyboardAwareScrollView
        bottomOffset={CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
      >
        <BrandPanel compact={!roomy || isTyping} />
        <Stack style={[styles.form, { paddingBottom: bottom + space.xl }]}>
          <Stack
            gap="sm"
            align="flex-start"
            style={first && styles.firstHeading}
          >
            {!first && (
              <LinkButton
                icon={ArrowLeft}
                tone="brand"
                label={t('common.back')}
                onPress={() => navigation.goBack()}
              />
            )}
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText tone="neutral">{intro}</AppText>
          </Stack>
          {children}
        </Stack>
      </KeyboardAwareScrollView>
      <View style={[styles.statusBar, { height: top }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
  form: { paddingTop: space.md, paddingHorizontal: space.xl },
  firstHeading: { marginTop: space.lg },
  // Keeps the light status bar readable when the white form scrolls under it.
  statusBar: {
    position: 'absolute',
    width: '100%',
    backgroundColor: colors.brand,
  },
});
