import { dayOf } from '@dalguji/core/days.js';
import { formatInviteCode } from '@dalguji/core/team/signIn.js';
import Ticket from 'lucide-react-native/icons/ticket';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Card, MenuCard, Notice } from '../../components/index.js';
import { formatShortDay, joinParts } from '../../i18n/format.js';

export function OpenInvites({ invites, onOpen }) {
  const { t } = useTranslation();
  if (invites.error) {
    return (
      <Notice
        tone="neutral"
        icon={WifiOff}
        message={t('employees.invite.needsServer')}
      />
    );
  }
  return (
    <Card title={t('employees.invite.waiting')} divided>
      {invites.rows.map(invite => (
        <MenuCard
          key={invite.id}
          flat
          icon={Ticket}
          title={formatInviteCode(invite.code)}
          subtitle={joinParts(
            invite.note,
            t(`common.roles.${invite.role}`),
            t('employees.invite.until', {
              date: formatShortDay(dayOf(invite.expiresAt)),
            }),
          )}
          onPress={() => onOpen(invite)}
        />
      ))}
    </Card>
  );
}
