// What stands over a tab of orders, with the way to answer for all of them at once.
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/index.js';

export function ChangedNotice({ plan: { changed, answer } }) {
  const { t } = useTranslation();
  const replaceable = changed.filter(item => item.choices.includes('replace'));
  return (
    <Notice
      message={t('imports.revised.notice', { count: changed.length })}
      action={
        replaceable.length > 1 && {
          label: t('imports.revised.replaceAll'),
          onPress: () => answer(replaceable, { choice: 'replace' }),
        }
      }
    />
  );
}

export function RepeatedNotice({ plan: { repeated, answer } }) {
  const { t } = useTranslation();
  const title = t('imports.preview.repeats', { count: repeated.length });
  const choosing = choice => () => answer(repeated, { choice });
  return repeated.some(item => item.choice === 'add') ? (
    <Notice
      icon={Copy}
      tone="error"
      title={title}
      message={t('imports.preview.repeatsKept')}
      action={{
        label: t('imports.preview.dropRepeats'),
        onPress: choosing('skip'),
      }}
    />
  ) : (
    <Notice
      icon={Copy}
      title={title}
      message={t('imports.preview.repeatsLeftOut')}
      action={{
        label: t('imports.preview.keepRepeats'),
        onPress: choosing('add'),
      }}
    />
  );
}
