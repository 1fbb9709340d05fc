import { StyleSheet } from 'react-native';
import { AppText, MenuButton, Row } from '../../components/index.js';
import { useBusiness } from '../../hooks/useBusiness.js';
import { formatDay } from '../../i18n/format.js';
import { space } from '../../theme/tokens.js';

export function HomeTitle({ today }) {
  const business = useBusiness();
  return (
    <Row style={styles.row}>
      <Row align="baseline" grow>
        <AppText role="heading" variant="heading" onBrand numberOfLines={1}>
          {business?.name}
        </AppText>
        <AppText variant="secondary" onBrand style={styles.day}>
          {formatDay(today)}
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
