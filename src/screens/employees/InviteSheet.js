import { formatInviteCode } from '@dalguji/core/team/signIn.js';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  ButtonRow,
  Sheet,
  Stack,
} from '../../components/index.js';
import { useBusiness } from '../../hooks/useBusiness.js';
import { useDevice } from '../../hooks/useDevice.js';
import { formatDayTime, joinParts } from '../../i18n/format.js';
import { colors, radius, space, tones } from '../../theme/tokens.js';

function Invitation({ invite, onWithdraw }) {
  const { t } = useTranslation();
  const { share } = useDevice();
  const business = useBusiness();
  const code = formatInviteCode(invite.code);
  const date = formatDayTime(invite.expiresAt);
  const send = () =>
    share.text(
      t('employees.invite.message', { business: business.name, code, date }),
    );

  return (
    <>
      <Stack gap="xs" align="center" style={styles.ticket}>
        <AppText variant="label" tone="accent" align="center">
          {joinParts(invite.note, t(`common.roles.${invite.role}`))}
        </AppText>
        <AppText variant="display" tone="brand" selectable style={styles.code}>
          {code}
        </AppText>
        <AppText variant="secondary">
          {t('employees.invite.until', { date })}
        </AppText>
      </Stack>
      <AppText variant="secondary">{t('employees.invite.howTo')}</AppText>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('employees.invite.withdraw')}
          onPress={() => onWithdraw(invite)}
        />
        <Button
          icon={Share2}
          label={t('employees.invite.share')}
          onPress={send}
        />
      </ButtonRow>
    </>
  );
}

export function InviteSheet({ invite, onWithdraw, ...sheet }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('employees.invite.title')} {...sheet}>
      <Invitation invite={invite} onWithdraw={onWithdraw} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ticket: {
    paddingVertical: space.xl,
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accentSoft,
    backgroundColor: tones.warning.tint,
  },
  code: { letterSpacing: 2 },
});
