import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../../theme/tokens.js';
import { Stack } from '../layout/Stack.js';
import { AppText } from '../text/AppText.js';

export function Loading({ label }) {
  const { t } = useTranslation();
  return (
    <Stack align="center" style={styles.loading}>
      <ActivityIndicator
        size="large"
        color={colors.slate}
        aria-label={label ?? t('common.loading')}
      />
      {label ? (
        <AppText tone="neutral" align="center">
          {label}
        </AppText>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  loading: { padding: space.xl * 2 },
});
