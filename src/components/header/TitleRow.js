import { useFocusEffect, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { colors, sizes, space } from '../../theme/tokens.js';
import { IconButton } from '../buttons/IconButton.js';
import { Row } from '../layout/Row.js';
import { AppText } from '../text/AppText.js';
import { MenuButton } from './MenuButton.js';

/** Where a screen gives its back arrow a meaning of its own, Android's back button has it too. */
function useBackButton(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') {
        return;
      }
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => listener.remove();
    }, [onBack]),
  );
}

export function TitleRow({ title, action, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useBackButton(onBack);
  return (
    <Row gap="none" style={styles.row}>
      <IconButton
        icon={ArrowLeft}
        label={t('common.back')}
        onBrand
        onPress={onBack ?? navigation.goBack}
      />
      <AppText
        role="heading"
        variant="heading"
        onBrand
        grow
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {action && <IconButton onBrand {...action} />}
      <MenuButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    paddingLeft: space.xs,
    paddingRight: space.sm,
    backgroundColor: colors.slate,
  },
  title: { paddingVertical: space.xs },
});
