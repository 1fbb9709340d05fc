import { OFFICE, OWNER } from '@dalguji/core/roles.js';
import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Package from 'lucide-react-native/icons/package';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Card, MenuCard } from '../../components/index.js';
import { useUser } from '../../hooks/useUser.js';

const STEPS = [
  {
    name: 'stock',
    icon: Package,
    roles: OFFICE,
    opens: ['Import', { kind: 'stock' }],
  },
  {
    name: 'balances',
    icon: HandCoins,
    roles: OFFICE,
    opens: ['Import', { kind: 'balances' }],
  },
  { name: 'details', icon: Store, roles: OWNER, opens: ['BusinessDetails'] },
  { name: 'employees', icon: Users, roles: OWNER, opens: ['Employees'] },
];

/** What is still worth doing between the setup checklist and the first sale. */
export function NextSteps({ setup }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { role } = useUser();
  const steps = STEPS.filter(
    step => !setup[step.name] && step.roles.includes(role),
  );
  const isTheirTime = setup.products && setup.clients && !setup.sales;
  if (!isTheirTime || steps.length === 0) {
    return null;
  }
  return (
    <Card gap="xs" title={t('home.nextSteps.title')}>
      {steps.map(({ name, icon, opens }) => (
        <MenuCard
          key={name}
          flat
          icon={icon}
          title={t(`home.nextSteps.${name}.title`)}
          subtitle={t(`home.nextSteps.${name}.hint`)}
          onPress={() => navigate(...opens)}
        />
      ))}
    </Card>
  );
}
