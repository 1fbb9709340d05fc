import { codeRequestFields } from '@dalguji/core/team/signIn.js';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { requestCode } from '../../api/signIn.js';
import {
  Button,
  LinkButton,
  Notice,
  TextField,
} from '../../components/index.js';
import { useApi } from '../../hooks/useApi.js';
import { useLanguage } from '../../hooks/useLanguage.js';
import { useSession } from '../../hooks/useSession.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { problemText } from '../../i18n/problemText.js';
import { EntryPage } from './EntryPage.js';
import { Refusal } from './Refusal.js';
import { useAttempt } from './useAttempt.js';

const WORTH_TELLING = ['signIn.deactivated', 'signIn.businessDeleted'];

const whyEnded = ({ code }) =>
  problemText(WORTH_TELLING.includes(code) ? code : 'signIn.signedOut');

function OtherLanguage() {
  const { language } = useTranslation().i18n;
  const { setLanguage, options } = useLanguage();
  const other = options.find(option => option.value !== language);
  return (
    <LinkButton
      icon={Languages}
      tone="neutral"
      label={other.label}
      onPress={() => setLanguage(other.value)}
    />
  );
}

export function SignInScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const api = useApi();
  const { language } = i18n;
  const { ended, unsent } = useSession();
  const form = useZodForm(codeRequestFields, { email: ended?.email ?? '' });

  const send = useAttempt(
    form.handleSubmit(async ({ email }) => {
      const { resendAfterSeconds } = await requestCode(api, {
        email,
        language,
      });
      navigation.navigate('SignInCode', { email, resendAfterSeconds });
    }),
  );

  return (
    <EntryPage first roomy title={t('signIn.title')} intro={t('signIn.intro')}>
      {ended && <Notice icon={LogOut} message={whyEnded(ended)} />}
      {unsent > 0 && (
        <Notice
          tone="active"
          icon={CloudUpload}
          message={t('signIn.unsent', { count: unsent })}
        />
      )}
      <TextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.email')}
        hideLabel
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={send.run}
      />
      <Refusal problem={send.problem} />
      <Button
        label={t('signIn.sendCode')}
        busy={send.busy}
        onPress={send.run}
      />
      <OtherLanguage />
    </EntryPage>
  );
}
