import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../../theme/tokens.js';
import { Touchable } from '../buttons/Touchable.js';
import { AppText } from '../text/AppText.js';
import { Icon } from '../text/Icon.js';
import { Card } from './Card.js';
import { Stack } from './Stack.js';

/** Rare fields, folded away. `forceOpen` unfolds them, as when one has an error. */
export function Fold({ title, startOpen = false, forceOpen, children }) {
  const [isOpen, setOpen] = useState(startOpen);
  if (forceOpen && !isOpen) {
    setOpen(true);
  }
  return (
    <Card gap="none" style={styles.card}>
      <Touchable
        label={title}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.head}
      >
        <AppText variant="strong" tone="brand" grow>
          {title}
        </AppText>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} />
      </Touchable>
      {isOpen && <Stack style={styles.body}>{children}</Stack>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
  },
  body: { paddingBottom: space.md },
});
