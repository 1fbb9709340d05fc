import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Card, Icon, ListRow, Stack } from '../../components/index.js';
import { formatShortDay, joinParts } from '../../i18n/format.js';
import { LateActions } from './LateActions.js';
import { lateChip } from './wording.js';

/** A row of `lateClients`. With `flat` it is for use inside another card. */
export function LateClientCard({ client, flat }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const Frame = flat ? Stack : Card;
  return (
    <Frame gap="xs">
      <ListRow
        flat
        title={client.name}
        chip={lateChip(client)}
        subtitle={joinParts(
          t('calendar.rhythm.every', { count: Math.round(client.averageDays) }),
          t('calendar.rhythm.lastOn', { date: formatShortDay(client.lastDay) }),
        )}
        trailing={<Icon icon={ChevronRight} />}
        onPress={() => navigation.push('Calendar', { clientId: client.id })}
      />
      <LateActions client={client} />
    </Frame>
  );
}
