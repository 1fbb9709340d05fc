import { CODE_MINUTES } from '@dalguji/core/team/signIn.js';

// The code is in the subject so that it shows in a notification, and stands
// beside the word for it so that phones offer to fill it in.
const WORDING = {
  ko: code => ({
    subject: `[달구지] 인증번호 ${code}`,
    paragraphs: [
      `달구지 인증번호: ${code}`,
      `${CODE_MINUTES}분 안에 입력해 주세요. 이 번호는 누구에게도 알려 주지 마세요.`,
      '직접 요청하지 않으셨다면 이 메일은 무시하셔도 됩니다.',
    ],
  }),
  en: code => ({
    subject: `[Dalguji] Your code is ${code}`,
    paragraphs: [
      `Your Dalguji code: ${code}`,
      `Enter it within ${CODE_MINUTES} minutes, and do not tell it to anyone.`,
      'If you did not ask for a code, you can ignore this message.',
    ],
  }),
};

export function codeMail({ email, language, code }) {
  const { subject, paragraphs } = WORDING[language](code);
  return { to: email, subject, text: paragraphs.join('\n\n') };
}
