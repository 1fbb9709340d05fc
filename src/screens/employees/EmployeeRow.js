import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/index.js';
import { Avatar, ROLE_TONES } from './Avatar.js';

export function EmployeeRow({ employee, ...row }) {
  const { t } = useTranslation();
  const { displayName, email, role, active = true } = employee;
  const chip = active
    ? { label: t(`common.roles.${role}`), tone: ROLE_TONES[role] }
    : { label: t('employees.inactive'), tone: 'neutral' };
  return (
    <ListRow
      leading={<Avatar person={employee} />}
      title={displayName}
      chip={chip}
      subtitle={email ?? t('employees.left')}
      {...row}
    />
  );
}
