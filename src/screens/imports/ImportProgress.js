import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Loading,
  ProgressBar,
  Screen,
} from '../../components/index.js';

export function ImportProgress({ title, progress: { name, done, total } }) {
  const { t } = useTranslation();
  const place = t('imports.progress.files', { number: done + 1, total });
  return (
    <Screen title={title}>
      <Card>
        <Loading label={t('imports.progress.reading', { name })} />
        {total > 1 && (
          <>
            <ProgressBar value={done} total={total} label={place} />
            <AppText variant="secondary" align="center">
              {place}
            </AppText>
          </>
        )}
      </Card>
    </Screen>
  );
}
