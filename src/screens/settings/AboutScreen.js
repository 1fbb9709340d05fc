import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Icon,
  ListRow,
  PagedList,
  Screen,
  SectionTitle,
  Stack,
  Wordmark,
} from '../../components/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { joinParts } from '../../i18n/format.js';
import { colors, radius, space } from '../../theme/tokens.js';
import licences from './licences.json';

export function AboutScreen() {
  const { t } = useTranslation();
  const { config, links } = useDevice();

  const header = (
    <>
      <Stack gap="sm" align="center" style={styles.brand}>
        <Wordmark large />
        <AppText onBrand align="center">
          {t('common.tagline')}
        </AppText>
        <AppText variant="secondary" onBrand>
          {t('settings.about.version', { version: config.version })}
        </AppText>
      </Stack>
      <SectionTitle title={t('settings.about.licences')} />
    </>
  );

  return (
    <Screen title={t('settings.about.title')} scroll={false}>
      <PagedList
        query={{ rows: licences }}
        keyOf={({ name }) => name}
        header={header}
        renderRow={({ name, licence, copyright, url }) => (
          <ListRow
            title={name}
            subtitle={joinParts(licence, copyright)}
            trailing={<Icon icon={ExternalLink} size={16} />}
            onPress={() => links.open(url)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    padding: space.xl,
    borderRadius: radius.tile,
    backgroundColor: colors.brand,
  },
});
