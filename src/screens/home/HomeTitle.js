import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, MenuButton, Row } from '../../components/index.js';
import { useBusiness } from '../../hooks/useBusiness.js';
import { space } from '../../theme/tokens.js';

export function HomeTitle({ today }) {
  const { t } = useTranslation();
  const business = useBusiness();
  return (
    <Row style={styles.row}>
      <Row gap="xs" align="baseline" grow>
        <AppText role="heading" variant="heading" onBrand numberOfLines={1}>
          {business?.name}
        </AppText>
        <AppText variant="secondary" onBrand style={styles.day}>
          {t('home.day', { today })}
        </AppText>
      </Row>
      <MenuButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.lg, paddingRight: space.sm },
  day: { flexShrink: 0 },
});
