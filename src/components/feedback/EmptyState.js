import Inbox from 'lucide-react-native/icons/inbox';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens.js';
import { Button } from '../buttons/Button.js';
import { Stack } from '../layout/Stack.js';
import { AppText } from '../text/AppText.js';
import { IconBadge } from '../text/IconBadge.js';

/** Says why there is nothing here, and what to do about it. */
export function EmptyState({ icon = Inbox, tone, title, message, action }) {
  return (
    <Stack align="center" gap="lg" style={styles.empty}>
      <IconBadge icon={icon} tone={tone} size={64} />
      <Stack align="center" gap="xs">
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText tone="neutral" align="center">
            {message}
          </AppText>
        ) : null}
      </Stack>
      {action && (
        <View style={styles.action}>
          <Button variant="outline" {...action} />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: space.xl + space.sm, paddingHorizontal: space.lg },
  action: { minWidth: 180 },
});
