export const WORDING = {
  ko: {
    brand: '달구지',
    title: '계정 삭제',
    intro:
      '앱이 없어도 여기서 계정을 삭제할 수 있습니다. 본인 확인을 위해 인증번호를 메일로 보내 드립니다.',
    email: '이메일',
    sendCode: '인증번호 받기',
    codeSent: email => `${email} 주소로 보낸 6자리 인증번호를 입력해 주세요.`,
    code: '인증번호',
    next: '다음',
    aboutAccount: email =>
      `${email} 계정이 바로 삭제되고 모든 휴대폰에서 로그아웃됩니다. 작성하신 전표와 업무일지, 거기에 적힌 이름은 사업장의 장부이므로 사업장이 삭제될 때까지 남습니다.`,
    deleteAccount: '계정 삭제',
    aboutBusiness: name =>
      `${name}의 유일한 사장님이시므로 사업장도 함께 삭제됩니다. 모든 장부와 파일, 백업, 직원 계정이 바로 지워지며 되돌릴 수 없습니다. 사업장을 남기려면 앱에서 다른 직원을 먼저 사장님으로 지정해 주세요.`,
    confirmation: '확인을 위해 상호를 입력해 주세요',
    deleteBusiness: '사업장과 계정 삭제',
    done: '삭제했습니다. 그동안 달구지를 이용해 주셔서 고맙습니다.',
    startAgain: '처음부터 다시',
    problems: {
      'common.badEmail': '이메일 주소를 확인해 주세요.',
      'signIn.codeIncomplete': '6자리 숫자를 입력해 주세요.',
      'signIn.codeWrong': '인증번호가 맞지 않습니다. 다시 확인해 주세요.',
      'signIn.codeExpired':
        '인증번호가 만료되었습니다. 처음부터 다시 해 주세요.',
      'signIn.codeUsedUp': '너무 여러 번 틀렸습니다. 처음부터 다시 해 주세요.',
      'signIn.tooOften': '요청이 너무 많습니다. 잠시 뒤에 다시 해 주세요.',
      'signIn.mailFailed':
        '메일을 보내지 못했습니다. 잠시 뒤에 다시 해 주세요.',
      'settings.wrongConfirmation': '상호가 맞지 않습니다.',
      other: '처리하지 못했습니다. 처음부터 다시 해 주세요.',
    },
  },
  en: {
    brand: 'Dalguji',
    title: 'Delete your account',
    intro:
      "You can delete your account here, without the app. We'll e-mail you a code to make sure that it is you.",
    email: 'E-mail',
    sendCode: 'Send code',
    codeSent: email => `Enter the 6-digit code that we sent to ${email}.`,
    code: 'Code',
    next: 'Next',
    aboutAccount: email =>
      `The account ${email} is deleted at once and signed out on every phone. The documents and work log that you wrote, with your name on them, are the business's records and stay until the business is deleted.`,
    deleteAccount: 'Delete account',
    aboutBusiness: name =>
      `You are the only owner of ${name}, so the business is deleted too. All its records, files, backups and employees' accounts are erased at once and for good. To keep the business, first make someone else an owner in the app.`,
    confirmation: "Type the business's name to confirm",
    deleteBusiness: 'Delete business and account',
    done: 'Deleted. Thank you for having used Dalguji.',
    startAgain: 'Start again',
    problems: {
      'common.badEmail': 'Check the e-mail address.',
      'signIn.codeIncomplete': 'Enter all 6 digits.',
      'signIn.codeWrong': "That code isn't right. Check it and try again.",
      'signIn.codeExpired': 'That code has expired. Start again.',
      'signIn.codeUsedUp': 'Too many wrong tries. Start again.',
      'signIn.tooOften': 'Too many requests. Try again later.',
      'signIn.mailFailed': "We couldn't send the e-mail. Try again shortly.",
      'settings.wrongConfirmation': "That isn't the business's name.",
      other: "That didn't work. Start again.",
    },
  },
};
