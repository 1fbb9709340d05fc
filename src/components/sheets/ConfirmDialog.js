import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radius, shadows, space } from '../../theme/tokens.js';
import { Button } from '../buttons/Button.js';
import { ButtonRow } from '../buttons/ButtonRow.js';
import { Stack } from '../layout/Stack.js';
import { AppText } from '../text/AppText.js';
import { IconBadge } from '../text/IconBadge.js';
import { Overlay } from './Overlay.js';

export function ConfirmDialog({ question, answer }) {
  const { t } = useTranslation();

  const { title, message, confirmLabel, cancelLabel, danger } = question;
  return (
    <Overlay onBack={() => answer(false)}>
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centre}>
        <Stack
          role="alertdialog"
          aria-label={title}
          gap="lg"
          style={styles.dialog}
        >
          <Stack align="center" gap="sm">
            <IconBadge
              icon={danger ? TriangleAlert : CircleQuestionMark}
              tone={danger ? 'error' : 'accent'}
              size={56}
            />
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
            {message ? (
              <AppText tone="neutral" align="center">
                {message}
              </AppText>
            ) : null}
          </Stack>
          <ButtonRow>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => answer(false)}
            />
            <Button
              variant={danger ? 'danger' : 'primary'}
              label={confirmLabel ?? t('common.confirm')}
              onPress={() => answer(true)}
            />
          </ButtonRow>
        </Stack>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    padding: space.lg,
    paddingTop: space.xl,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
});
