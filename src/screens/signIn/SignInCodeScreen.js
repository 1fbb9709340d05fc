import { CODE_LENGTH, CODE_MINUTES } from '@dalguji/core/team/signIn.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestCode, verifyCode } from '../../api/signIn.js';
import {
  AppText,
  Button,
  LinkButton,
  showToast,
} from '../../components/index.js';
import { useApi } from '../../hooks/useApi.js';
import { useSession } from '../../hooks/useSession.js';
import { CodeBoxes } from './CodeBoxes.js';
import { EntryPage } from './EntryPage.js';
import { Refusal } from './Refusal.js';
import { useAttempt } from './useAttempt.js';
import { useCountdown } from './useCountdown.js';

export function SignInCodeScreen({ navigation, route }) {
  const { email, resendAfterSeconds } = route.params;
  const { t, i18n } = useTranslation();
  const api = useApi();
  const { signIn } = useSession();
  const countdown = useCountdown(resendAfterSeconds);
  const [code, setCode] = useState('');

  const verify = useAttempt(async typed => {
    const session = await verifyCode(api, { email, code: typed }).catch(
      problem => {
        // A refused code makes way for the next. One that never arrived can be sent again.
        setCode(problem.status === 400 ? '' : typed);
        throw problem;
      },
    );
    if (session.user?.active) {
      signIn(session);
    } else {
      navigation.replace('GetStarted', { session });
    }
  });

  function type(typed) {
    setCode(typed);
    if (typed.length === CODE_LENGTH) {
      verify.run(typed);
    }
  }

  async function resend() {
    await requestCode(api, { email, language: i18n.language });
    countdown.restart();
    verify.reset();
    setCode('');
    showToast(t('signIn.code.resent'));
  }

  return (
    <EntryPage
      title={t('signIn.code.title')}
      intro={t('signIn.code.intro', { email, minutes: CODE_MINUTES })}
    >
      <CodeBoxes
        label={t('signIn.code.label')}
        value={code}
        onChange={type}
        hasError={verify.problem && code === ''}
      />
      <Refusal problem={verify.problem} />
      <Button
        label={t('signIn.code.submit')}
        busy={verify.busy}
        onPress={() => verify.run(code)}
      />
      {countdown.isOver ? (
        <LinkButton label={t('signIn.code.resend')} onPress={resend} />
      ) : (
        <AppText variant="label" tone="neutral" align="center">
          {t('signIn.code.resendIn', { seconds: countdown.secondsLeft })}
        </AppText>
      )}
      <AppText variant="secondary" align="center">
        {t('signIn.code.checkSpam')}
      </AppText>
    </EntryPage>
  );
}
