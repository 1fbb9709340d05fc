import { monthOf } from '@dalguji/core/days.js';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  MonthStepper,
  PagedList,
  Screen,
} from '../../components/index.js';
import { hoursOfMonth, workLogsOfMonth } from '../../db/queries/workLogs.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { useUser } from '../../hooks/useUser.js';
import { OwnHours, TeamHours } from './MonthHours.js';
import { WorkLogCard } from './WorkLogCard.js';

export function WorkLogScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const [month, setMonth] = useState(monthOf(useToday()));
  const [chosenId, setChosenId] = useState(null);
  const isOwner = user.role === 'owner';
  const ownId = isOwner ? null : user.id;
  const { data: people = [] } = useQuery(hoursOfMonth, {
    month,
    userId: ownId,
  });
  const entries = usePagedQuery(workLogsOfMonth, {
    month,
    userId: ownId ?? chosenId,
  });

  const hours = isOwner ? (
    <TeamHours people={people} chosenId={chosenId} onChoose={setChosenId} />
  ) : (
    <OwnHours person={people[0]} />
  );

  return (
    <Screen
      title={t('workLog.title')}
      scroll={false}
      footer={
        <Button
          icon={NotebookPen}
          label={t('workLog.write')}
          onPress={() => navigation.navigate('WorkLogForm')}
        />
      }
    >
      <MonthStepper value={month} onChange={setMonth} />
      <PagedList
        query={entries}
        header={people.length > 0 && hours}
        renderRow={entry => (
          <WorkLogCard
            entry={entry}
            named={isOwner}
            onPress={() =>
              navigation.navigate('WorkLogForm', { workLogId: entry.id })
            }
          />
        )}
        empty={{
          icon: NotebookPen,
          title: t('workLog.empty.title'),
          message: t('workLog.empty.message'),
        }}
      />
    </Screen>
  );
}
