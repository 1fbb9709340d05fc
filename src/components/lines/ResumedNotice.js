import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../feedback/Notice.js';

/** Says that a form holds what was half-entered before, and offers a fresh one. */
export function ResumedNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  return (
    <Notice
      tone="active"
      message={t('documents.form.resumed')}
      action={{
        label: t('documents.form.startOver'),
        onPress: () => navigation.replace(route.name, route.params),
      }}
    />
  );
}
