import { useTranslation } from 'react-i18next';
import { asField, Choice } from '../../components/index.js';

const ROLES = ['driver', 'office', 'owner'];

/** The three roles, with what the chosen one may do. */
export function RoleChoice({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Choice
      label={t('employees.role')}
      hint={t(`employees.roleHints.${value}`)}
      options={ROLES.map(role => ({
        value: role,
        label: t(`common.roles.${role}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}

export const RoleField = asField(RoleChoice);
