import { StyleSheet } from 'react-native';
import { sizes, space } from '../../theme/tokens.js';
import { Card } from '../layout/Card.js';
import { Row } from '../layout/Row.js';
import { Stack } from '../layout/Stack.js';
import { AppText } from '../text/AppText.js';
import { StatusChip } from '../text/StatusChip.js';

/** A record in a list: a card, or with `flat` a plain row for inside one. */
export function ListRow({
  title,
  subtitle,
  chip,
  value,
  valueTone,
  valueNote,
  leading,
  trailing,
  flat,
  children,
  ...card
}) {
  const hasValue = value !== undefined && value !== null;
  return (
    <Card style={[styles.row, flat && styles.flat]} {...card}>
      <Row gap="md">
        {leading}
        <Stack gap="xxs" grow>
          <Row wrap>
            <AppText variant="strong" numberOfLines={2}>
              {title}
            </AppText>
            {chip ? <StatusChip {...chip} /> : null}
          </Row>
          {subtitle ? (
            <AppText variant="secondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </Stack>
        {hasValue || valueNote ? (
          <Stack gap="xxs" align="flex-end" style={styles.figures}>
            {hasValue && (
              <AppText variant="strong" tone={valueTone} align="right">
                {value}
              </AppText>
            )}
            {valueNote ? (
              <AppText variant="secondary" align="right">
                {valueNote}
              </AppText>
            ) : null}
          </Stack>
        ) : null}
        {trailing}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, justifyContent: 'center' },
  flat: {
    paddingHorizontal: 0,
    paddingVertical: space.xs,
    borderWidth: 0,
    boxShadow: 'none',
  },
  figures: { maxWidth: '50%' },
});
