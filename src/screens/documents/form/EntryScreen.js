import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ErrorText, Notice, Screen } from '../../../components/index.js';
import { formatWon, joinParts } from '../../../i18n/format.js';

/** The frame of a form. However long it grows, its total or its first error stays in view above Save. */
export function EntryScreen({ entry, totals, footer, children, ...screen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const count = totals.lines.length;
  const error = entry.errors.first;
  const startOver = {
    label: t('documents.form.startOver'),
    onPress: () => navigation.replace(route.name, route.params),
  };
  return (
    <Screen
      {...screen}
      footerNote={
        count > 0 &&
        !error &&
        joinParts(t('common.items', { count }), formatWon(totals.total))
      }
      footer={
        <>
          {error ? <ErrorText message={error} /> : null}
          {footer}
        </>
      }
    >
      {entry.values.resumed && (
        <Notice
          tone="active"
          message={t('documents.form.resumed')}
          action={startOver}
        />
      )}
      {children}
    </Screen>
  );
}
