import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  AppText,
  BrandPanel,
  Button,
  ButtonRow,
  Footer,
  Notice,
  ProgressBar,
  Stack,
} from '../../components/index.js';
import { useSession } from '../../hooks/useSession.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { problemText } from '../../i18n/problemText.js';
import { colors, space } from '../../theme/tokens.js';

/** Shown while the phone loads everything: after sign-in, a restore or a new role. */
export function FirstSyncScreen() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { progress, problem, syncNow } = useSyncStatus();
  const soFar = t('sync.first.progress', {
    percent: Math.floor(progress * 100),
  });

  return (
    <View style={styles.page}>
      <ScrollView>
        <BrandPanel compact={Boolean(problem)} />
        <Stack style={styles.body}>
          <AppText variant="title" role="heading">
            {t('sync.first.title')}
          </AppText>
          <AppText tone="neutral">{t('sync.first.hint')}</AppText>
          <ProgressBar value={progress} total={1} tone="accent" label={soFar} />
          <AppText variant="label">{soFar}</AppText>
          {problem ? (
            <Notice
              icon={CloudOff}
              title={t('sync.first.paused')}
              message={problemText(problem)}
            />
          ) : null}
        </Stack>
      </ScrollView>
      <Footer note={problem && t('sync.first.resumes')}>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('sync.first.signOut')}
            onPress={() => signOut()}
          />
          {problem ? (
            <Button label={t('common.retry')} onPress={syncNow} />
          ) : null}
        </ButtonRow>
      </Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
  body: { padding: space.xl },
});
