import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, space } from '../../theme/tokens.js';
import { Button } from '../buttons/Button.js';
import { BrandPanel } from '../header/BrandPanel.js';
import { Stack } from '../layout/Stack.js';
import { AppText } from '../text/AppText.js';

export function RecoveryScreen({ onRestart }) {
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.page}>
      <BrandPanel />
      <Stack gap="lg" style={styles.body}>
        <AppText variant="title" role="heading">
          {t('common.crash.title')}
        </AppText>
        <AppText tone="neutral">{t('common.crash.message')}</AppText>
        <Button label={t('common.crash.restart')} onPress={onRestart} />
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
  body: { padding: space.xl },
});
