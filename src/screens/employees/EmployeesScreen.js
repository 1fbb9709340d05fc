import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { createInvite, listInvites, withdrawInvite } from '../../api/team.js';
import {
  Button,
  EmptyState,
  Icon,
  PagedList,
  Screen,
  showToast,
} from '../../components/index.js';
import { employees } from '../../db/queries/team.js';
import { useApi } from '../../hooks/useApi.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useServerList } from '../../hooks/useServerList.js';
import { useSheet } from '../../hooks/useSheet.js';
import { EmployeeRow } from './EmployeeRow.js';
import { EmployeeSheet } from './EmployeeSheet.js';
import { InviteFormSheet } from './InviteFormSheet.js';
import { InviteSheet } from './InviteSheet.js';
import { OpenInvites } from './OpenInvites.js';

export function EmployeesScreen() {
  const { t } = useTranslation();
  const api = useApi();
  const people = usePagedQuery(employees, {});
  const invites = useServerList(listInvites);
  const employeeSheet = useSheet();
  const formSheet = useSheet();
  const inviteSheet = useSheet();

  async function invite(fields) {
    const made = await createInvite(api, fields);
    employeeSheet.close();
    formSheet.close();
    await invites.reload();
    inviteSheet.open(made);
  }

  async function withdraw(made) {
    await withdrawInvite(api, made);
    await invites.reload();
    inviteSheet.close();
    showToast(t('employees.invite.withdrawn'));
  }

  const showsInvites = invites.error || invites.rows.length > 0;
  const isAlone = people.rows.length === 1 && invites.rows.length === 0;
  return (
    <Screen
      title={t('employees.title')}
      scroll={false}
      footer={
        <Button
          icon={UserPlus}
          label={t('employees.invite.open')}
          onPress={() => formSheet.open()}
        />
      }
    >
      <PagedList
        query={people}
        header={
          showsInvites && (
            <OpenInvites invites={invites} onOpen={inviteSheet.open} />
          )
        }
        renderRow={employee => (
          <EmployeeRow
            employee={employee}
            trailing={<Icon icon={ChevronRight} />}
            onPress={() => employeeSheet.open(employee)}
          />
        )}
        footer={
          isAlone && (
            <EmptyState
              icon={Users}
              title={t('employees.empty.title')}
              message={t('employees.empty.message')}
            />
          )
        }
      />
      <EmployeeSheet
        {...employeeSheet.props}
        employee={employeeSheet.subject}
        onInvite={invite}
      />
      <InviteFormSheet {...formSheet.props} onInvite={invite} />
      <InviteSheet
        {...inviteSheet.props}
        invite={inviteSheet.subject}
        onWithdraw={withdraw}
      />
    </Screen>
  );
}
