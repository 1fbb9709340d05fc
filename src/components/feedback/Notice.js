import { StyleSheet } from 'react-native';
import { radius, space, tones } from '../../theme/tokens.js';
import { LinkButton } from '../buttons/LinkButton.js';
import { Row } from '../layout/Row.js';
import { Stack } from '../layout/Stack.js';
import { AppText } from '../text/AppText.js';
import { Icon } from '../text/Icon.js';

/** A tinted banner for something that should be read before going on. */
export function Notice({ tone = 'warning', icon, title, message, action }) {
  return (
    <Row
      wrap
      justify="flex-end"
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Row align="flex-start" style={styles.words}>
        {icon && <Icon icon={icon} tone={tone} />}
        <Stack gap="xxs" grow>
          {title ? (
            <AppText variant="strong" tone={tone}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant={title ? 'secondary' : 'label'} tone={tone}>
              {message}
            </AppText>
          ) : null}
        </Stack>
      </Row>
      {action && <LinkButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xxs,
    borderRadius: radius.card,
  },
  words: { flexGrow: 1, flexBasis: '65%' },
});
