import { minutesWorked } from '@dalguji/core/team/hours.js';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { AppText, Icon, ListRow, Row } from '../../components/index.js';
import { formatDay } from '../../i18n/format.js';
import { Avatar } from '../employees/Avatar.js';
import { formatMinutes, formatRound, formatShift } from './words.js';

/** One entry. `named` says whose it is, and `whole` shows all of its text. */
export function WorkLogCard({ entry, named, whole, onPress }) {
  const { t } = useTranslation();
  const day = formatDay(entry.date);
  return (
    <ListRow
      leading={named && <Avatar person={entry} />}
      title={named ? entry.displayName : day}
      subtitle={named ? day : formatShift(entry)}
      valueNote={named && formatShift(entry)}
      chip={
        !entry.endTime && { label: t('workLog.unfinished'), tone: 'active' }
      }
      value={entry.endTime && formatMinutes(minutesWorked(entry))}
      onPress={onPress}
    >
      {entry.text ? (
        <AppText numberOfLines={whole ? undefined : 2}>{entry.text}</AppText>
      ) : null}
      {entry.stopCount > 0 && (
        <Row>
          <Icon icon={Truck} size={16} />
          <AppText variant="secondary">{formatRound(entry)}</AppText>
        </Row>
      )}
    </ListRow>
  );
}
