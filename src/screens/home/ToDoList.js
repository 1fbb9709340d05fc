import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import {
  Divider,
  LinkButton,
  MenuCard,
  SectionTitle,
  Stack,
} from '../../components/index.js';
import { LateClientCard } from '../calendar/LateClientCard.js';

export function ToDoList({ toDos: { tasks, late, count } }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (count === 0) {
    return (
      <MenuCard
        flat
        icon={CircleCheck}
        tone="done"
        title={t('home.toDo.nothing')}
        subtitle={t('home.toDo.nothingHint')}
      />
    );
  }
  return (
    <Stack gap="xs">
      {tasks.map(task => (
        <MenuCard
          key={task.name}
          flat
          icon={task.icon}
          tone={task.tone}
          title={t(`home.toDo.${task.name}`, { count: task.count })}
          onPress={() => navigate(...task.opens)}
        />
      ))}
      {late.length > 0 && (
        <Stack gap="sm">
          {tasks.length > 0 && <Divider />}
          <SectionTitle
            title={t('home.toDo.lateClients')}
            action={
              <LinkButton
                label={t('common.all')}
                onPress={() => navigate('Calendar', { tab: 'late' })}
              />
            }
          />
          {late.map(client => (
            <LateClientCard key={client.id} client={client} flat />
          ))}
        </Stack>
      )}
    </Stack>
  );
}
