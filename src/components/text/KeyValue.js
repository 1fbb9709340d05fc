import { StyleSheet } from 'react-native';
import { Row } from '../layout/Row.js';
import { AppText } from './AppText.js';

/** A labelled fact, left out when there is none. `strong` makes it a total. */
export function KeyValue({ label, value, strong, tone }) {
  if (value === null || value === undefined || value === '') {
    return null;
  }
  return (
    <Row gap="md" align={strong ? 'center' : 'flex-start'}>
      <AppText
        variant={strong ? 'strong' : 'body'}
        tone={strong ? undefined : 'neutral'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={strong ? 'title' : 'strong'}
        tone={tone}
        align="right"
        grow
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '55%' },
});
