import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Icon } from '../text/Icon.js';
import { IconBadge } from '../text/IconBadge.js';
import { ListRow } from './ListRow.js';

/** A wide card that leads somewhere, for Settings and other sub-menus. */
export function MenuCard({ icon, tone, value, ...row }) {
  return (
    <ListRow
      leading={<IconBadge icon={icon} tone={tone} size={40} />}
      valueNote={value}
      trailing={row.onPress && <Icon icon={ChevronRight} />}
      {...row}
    />
  );
}
