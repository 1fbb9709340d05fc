import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, TileGrid } from '../../components/index.js';
import { useUser } from '../../hooks/useUser.js';
import { menuFor } from '../../navigation/menu.js';

// Orders and Deliveries have the large tiles. The printer takes the place of
// Employees for those who have none, so that the grid stays full.
const LEFT_OUT = {
  owner: ['Orders', 'Deliveries', 'PrinterSettings'],
  office: ['Orders', 'Deliveries'],
};

export function ModuleTiles() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { role } = useUser();
  const tiles = menuFor(role)
    .flatMap(group => group.items)
    .filter(({ route }) => !LEFT_OUT[role].includes(route))
    .map(({ route, icon }) => ({
      label: t(`common.menu.${route}`),
      icon,
      onPress: () => navigate(route),
    }));
  return (
    <Card>
      <TileGrid tiles={tiles} />
    </Card>
  );
}
