import type { Translation } from './translation';

const en = {
  titles: {
    question: 'Report question',
    answer: 'Report answer',
    facility: 'Report wrong information',
  },
  signInTitle: 'Sign in to send a report',
  reason: 'What is wrong?',
  reasons: {
    misinformation: 'Wrong or harmful health information',
    advertising: 'Advertising or spam',
    'personal-data': 'It reveals personal details',
    abuse: 'Abusive or offensive',
    'wrong-hours': 'The hours are wrong',
    'wrong-phone': 'The phone number is wrong',
    'wrong-location': 'The address or position is wrong',
    'closed-down': 'It has closed down',
    other: 'Something else',
  },
  detail: 'Details',
  detailHint: 'Only operators read this, and they do not see who sent it.',
  send: 'Send report',
  sent: 'Thank you. An operator will look at it.',
};

const ko: Translation<typeof en> = {
  titles: { question: '질문 신고', answer: '답변 신고', facility: '잘못된 정보 신고' },
  signInTitle: '로그인하고 신고해 주세요',
  reason: '어떤 문제가 있나요?',
  reasons: {
    misinformation: '틀렸거나 위험한 건강 정보예요',
    advertising: '광고나 스팸이에요',
    'personal-data': '개인정보가 드러나 있어요',
    abuse: '욕설이나 불쾌한 내용이에요',
    'wrong-hours': '운영 시간이 달라요',
    'wrong-phone': '전화번호가 달라요',
    'wrong-location': '주소나 위치가 달라요',
    'closed-down': '폐업했어요',
    other: '다른 문제가 있어요',
  },
  detail: '자세한 내용',
  detailHint: '운영자만 읽고, 누가 보냈는지는 표시되지 않아요.',
  send: '신고 보내기',
  sent: '고마워요. 운영자가 확인할게요.',
};

export const reports = { en, ko };
