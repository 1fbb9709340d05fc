import { joinFields } from '@dalguji/core/team/signIn.js';
import Ticket from 'lucide-react-native/icons/ticket';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { joinBusiness } from '../../api/signIn.js';
import { Button, TextField } from '../../components/index.js';
import { useApi } from '../../hooks/useApi.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useSession } from '../../hooks/useSession.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { EntryPage } from './EntryPage.js';
import { Refusal } from './Refusal.js';
import { useAttempt } from './useAttempt.js';

export function JoinScreen({ route }) {
  const { t } = useTranslation();
  const api = useApi();
  const { signIn } = useSession();
  const form = useZodForm(joinFields, { code: '', displayName: '' });
  useLeaveGuard(form.formState.isDirty);

  const join = useAttempt(
    form.handleSubmit(async fields =>
      signIn(await joinBusiness(api, route.params.session, fields)),
    ),
  );

  return (
    <EntryPage title={t('signIn.join.title')} intro={t('signIn.join.intro')}>
      <TextField
        control={form.control}
        name="code"
        label={t('signIn.join.code')}
        placeholder="ABCD-2345"
        icon={Ticket}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="ascii-capable"
      />
      <TextField
        control={form.control}
        name="displayName"
        label={t('signIn.join.name')}
        hint={t('signIn.join.nameHint')}
        icon={User}
        autoComplete="name"
      />
      <Refusal problem={join.problem} />
      <Button label={t('signIn.join.submit')} onPress={join.run} />
    </EntryPage>
  );
}
