import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  Icon,
  NumberBadge,
  ProgressBar,
  Row,
  Stack,
  StatusChip,
} from '../../components/index.js';

const STEPS = [
  { kind: 'products', form: 'ProductForm' },
  { kind: 'clients', form: 'ClientForm' },
];

function Step({ number, kind, form, isDone }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Stack gap="sm">
      <Row gap="md">
        {isDone ? (
          <Icon icon={CircleCheck} tone="done" size={28} />
        ) : (
          <NumberBadge number={number} />
        )}
        <Stack gap="none" grow>
          <AppText variant="strong">{t(`home.setup.${kind}.title`)}</AppText>
          {!isDone && (
            <AppText variant="secondary">
              {t(`home.setup.${kind}.hint`)}
            </AppText>
          )}
        </Stack>
        {isDone && <StatusChip tone="done" label={t('common.done')} />}
      </Row>
      {!isDone && (
        <ButtonRow>
          <Button
            variant="tonal"
            label={t(`${kind}.add`)}
            onPress={() => navigate(form)}
          />
          <Button
            variant="outline"
            label={t('home.setup.fromExcel')}
            onPress={() => navigate('Import', { kind })}
          />
        </ButtonRow>
      )}
    </Stack>
  );
}

/** What a new business does first. It goes away once there is a product and a client. */
export function SetupChecklist({ setup }) {
  const { t } = useTranslation();
  const done = STEPS.filter(step => setup[step.kind]).length;
  if (done === STEPS.length) {
    return null;
  }
  const progress = t('home.doneOf', { done, total: STEPS.length });
  return (
    <Card
      gap="md"
      title={t('home.setup.title')}
      action={<AppText variant="secondary">{progress}</AppText>}
    >
      <ProgressBar label={progress} value={done} total={STEPS.length} />
      {STEPS.map((step, index) => (
        <Step
          key={step.kind}
          {...step}
          number={index + 1}
          isDone={Boolean(setup[step.kind])}
        />
      ))}
    </Card>
  );
}
