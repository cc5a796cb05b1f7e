import type { Translation } from './translation';

const en = {
  signIn: 'Sign in',
  signOut: 'Sign out',
  signOutTitle: 'Sign out and discard unsaved text?',
  signOutMessage: 'Text that you have not saved is removed from this browser.',
  expired: 'Your session has ended. Sign in again to carry on; your unsaved text is kept.',
  emailMessage: 'For operators, editors and doctors. We will mail you a six-digit code.',
  email: 'E-mail address',
  sendCode: 'Send code',
  codeTitle: 'Check your inbox',
  codeMessage: 'We sent a code to {{email}}. It lasts 10 minutes.',
  code: 'Six-digit code',
  resend: 'Send a new code',
  resent: 'We sent a new code.',
  changeEmail: 'Use another address',
  signUpTitle: 'Welcome to Salpim',
  signUpMessage: 'Choose a nickname and confirm three things.',
  nickname: 'Nickname',
  signUp: 'Agree and continue',
  consents: {
    terms: 'I agree to the terms of service',
    healthData: 'I consent to the handling of my health data',
    age: 'I am 14 or older',
  },
  healthDataDetails:
    'This account also works in the phone app. It keeps your questions, medicines and dose history until you delete them or the account.',
  legal: {
    terms: 'Terms of service',
    privacy: 'Privacy notice',
    effectiveDate: 'In effect from {{date}}',
    operator: 'Operator',
  },
  noRoleTitle: 'This account has no staff role',
  noRoleMessage:
    'You are signed in as {{email}}. An operator can make you an editor or operator. Doctors apply under Me in the phone app, and can work here once verified.',
  deletionTitle: 'This account is pending deletion',
  deletionMessage: 'To keep using {{email}}, cancel the deletion under Me in the phone app.',
  checkAgain: 'Check again',
  unchanged: 'Nothing has changed yet.',
  insecureTitle: 'The console needs a secure connection',
  insecureMessage: 'Open it at an https:// address, or on localhost.',
};

const ko: Translation<typeof en> = {
  signIn: '로그인',
  signOut: '로그아웃',
  signOutTitle: '저장하지 않은 내용을 버리고 로그아웃할까요?',
  signOutMessage: '저장하지 않은 내용은 이 브라우저에서 지워져요.',
  expired: '로그인이 만료됐어요. 다시 로그인하면 쓰던 내용 그대로 이어서 할 수 있어요.',
  emailMessage: '운영자, 에디터, 의사를 위한 공간이에요. 6자리 인증번호를 메일로 보내 드려요.',
  email: '이메일 주소',
  sendCode: '인증번호 받기',
  codeTitle: '메일함을 확인해 주세요',
  codeMessage: '{{email}} 주소로 인증번호를 보냈어요. 10분 안에 입력해 주세요.',
  code: '인증번호 6자리',
  resend: '인증번호 다시 받기',
  resent: '새 인증번호를 보냈어요.',
  changeEmail: '다른 주소 쓰기',
  signUpTitle: '살핌에 오신 걸 환영해요',
  signUpMessage: '닉네임을 정하고 세 가지를 확인해 주세요.',
  nickname: '닉네임',
  signUp: '동의하고 계속',
  consents: {
    terms: '이용약관에 동의해요',
    healthData: '건강정보(민감정보) 처리에 동의해요',
    age: '만 14세 이상이에요',
  },
  healthDataDetails:
    '이 계정은 휴대폰 앱에서도 쓸 수 있어요. 질문, 약, 복용 기록은 직접 지우거나 계정을 삭제할 때까지 보관해요.',
  legal: {
    terms: '이용약관',
    privacy: '개인정보 처리방침',
    effectiveDate: '{{date}} 시행',
    operator: '운영자',
  },
  noRoleTitle: '콘솔 권한이 없는 계정이에요',
  noRoleMessage:
    '{{email}} 계정으로 로그인했어요. 운영자가 에디터나 운영자로 지정해 줄 수 있어요. 의사는 휴대폰 앱에서 의사 인증을 신청하고, 인증이 끝나면 이용할 수 있어요.',
  deletionTitle: '삭제 대기 중인 계정이에요',
  deletionMessage: '{{email}} 계정을 계속 쓰려면 휴대폰 앱에서 삭제를 취소해 주세요.',
  checkAgain: '다시 확인',
  unchanged: '아직 바뀐 내용이 없어요.',
  insecureTitle: '보안 연결이 필요해요',
  insecureMessage: 'https:// 주소나 localhost에서 열어 주세요.',
};

export const session = { en, ko };
