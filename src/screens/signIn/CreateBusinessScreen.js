import { newBusinessFields } from '@dalguji/core/team/signIn.js';
import { useTranslation } from 'react-i18next';
import { createBusiness } from '../../api/signIn.js';
import { Button } from '../../components/index.js';
import { useApi } from '../../hooks/useApi.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useSession } from '../../hooks/useSession.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { RegistrationFields } from '../settings/RegistrationFields.js';
import { EntryPage } from './EntryPage.js';
import { Refusal } from './Refusal.js';
import { useAttempt } from './useAttempt.js';

const BLANK = { name: '', regNo: '', representative: '', address: '' };

export function CreateBusinessScreen({ route }) {
  const { t } = useTranslation();
  const api = useApi();
  const { signIn } = useSession();
  const form = useZodForm(newBusinessFields, BLANK);
  useLeaveGuard(form.formState.isDirty);

  const create = useAttempt(
    form.handleSubmit(async fields =>
      signIn(await createBusiness(api, route.params.session, fields)),
    ),
  );

  return (
    <EntryPage
      title={t('signIn.create.title')}
      intro={t('signIn.create.intro')}
    >
      <RegistrationFields control={form.control} />
      <Refusal problem={create.problem} />
      <Button label={t('signIn.create.submit')} onPress={create.run} />
    </EntryPage>
  );
}
