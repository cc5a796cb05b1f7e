import type { Translation } from '../translation';

const en = {
  expired: 'Your session has ended. Sign in again to carry on.',
  emailTitle: 'Start with your e-mail',
  emailMessage: 'We will send you a six-digit code. There is no password, and Salpim is free.',
  email: 'E-mail address',
  sendCode: 'Send code',
  codeTitle: 'Check your inbox',
  codeMessage: 'We sent a code to {{email}}. It lasts 10 minutes.',
  code: 'Six-digit code',
  codeHint: 'Nothing yet? Look in your spam folder.',
  continue: 'Continue',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{seconds}} s',
  resent: 'We sent a new code.',
  signUpTitle: 'Welcome to Salpim',
  signUpMessage: 'Choose a nickname and confirm three things.',
  signUp: 'Create account',
  consentRequired: 'All three are needed to create an account.',
  consents: {
    terms: 'I agree to the terms of service',
    healthData: 'I consent to the handling of my health data',
    age: 'I am 14 or older',
  },
  healthDataDetails:
    'We keep your questions, medicines and dose history to answer you and to sync your reminders, until you delete them or your account. You can refuse and still search, read and set reminders as a guest.',
};

const ko: Translation<typeof en> = {
  expired: '로그인이 만료됐어요. 다시 로그인하면 이어서 할 수 있어요.',
  emailTitle: '이메일로 시작해요',
  emailMessage: '6자리 인증번호를 보내 드려요. 비밀번호는 필요 없고, 살핌은 모두 무료예요.',
  email: '이메일 주소',
  sendCode: '인증번호 받기',
  codeTitle: '메일함을 확인해 주세요',
  codeMessage: '{{email}} 주소로 인증번호를 보냈어요. 10분 안에 입력해 주세요.',
  code: '인증번호 6자리',
  codeHint: '메일이 보이지 않으면 스팸함도 확인해 주세요.',
  continue: '계속',
  resend: '인증번호 다시 받기',
  resendIn: '{{seconds}}초 뒤에 다시 받을 수 있어요',
  resent: '새 인증번호를 보냈어요.',
  signUpTitle: '살핌에 오신 걸 환영해요',
  signUpMessage: '닉네임을 정하고 세 가지를 확인해 주세요.',
  signUp: '가입하기',
  consentRequired: '가입하려면 세 항목 모두 확인이 필요해요.',
  consents: {
    terms: '이용약관에 동의해요',
    healthData: '건강정보(민감정보) 처리에 동의해요',
    age: '만 14세 이상이에요',
  },
  healthDataDetails:
    '답변 제공과 복약 알림 동기화를 위해 질문, 약, 복용 기록을 직접 지우거나 계정을 삭제할 때까지 보관해요. 동의하지 않아도 가입 없이 검색, 건강정보, 복약 알림을 쓸 수 있어요.',
};

export const signIn = { en, ko };
