import type { Translation } from './translation';

const en = {
  signInTitle: 'Sign in to answer',
  unverifiedTitle: 'Your licence is not verified',
  openApplication: 'Go to doctor verification',
  inbox: {
    title: 'Doctor inbox',
    subtitle: 'Questions in your specialty',
    tabs: { open: 'Waiting', answered: 'Second opinion', mine: 'Mine' },
    overdue: 'Over 72 hours',
    urgent: 'May be urgent',
    empty: {
      open: {
        title: 'Nothing is waiting',
        message: 'New questions in your specialty appear here.',
      },
      answered: {
        title: 'Nothing to add to',
        message: 'Questions that colleagues answered appear here until they close.',
      },
      mine: { title: 'No answers yet', message: 'Open a waiting question to write your first.' },
    },
  },
  answer: {
    title: 'Answer',
    field: 'Your answer',
    placeholder: 'Likely causes, what to do at home, and when to see a doctor',
    hint: 'At least {{min}} characters. It is published with your name and hospital. Your draft is kept on this phone.',
    correctionNotice: 'A corrected answer shows as edited and goes back to the editors.',
    earlierAnswers: 'Answers from colleagues',
    send: 'Send',
    sendAndNext: 'Send and next',
    saveCorrection: 'Save correction',
    sent: 'Your answer was published.',
    corrected: 'Your answer was corrected.',
  },
};

const ko: Translation<typeof en> = {
  signInTitle: '로그인하고 답변하세요',
  unverifiedTitle: '면허가 확인되지 않았어요',
  openApplication: '의사 인증으로 가기',
  inbox: {
    title: '답변함',
    subtitle: '내 진료과에 들어온 질문',
    tabs: { open: '답변 대기', answered: '추가 소견', mine: '내 답변' },
    overdue: '72시간 경과',
    urgent: '긴급 가능성',
    empty: {
      open: { title: '기다리는 질문이 없어요', message: '내 진료과의 새 질문이 여기에 표시돼요.' },
      answered: {
        title: '소견을 더할 질문이 없어요',
        message: '동료 의사가 답한 질문이 마감 전까지 여기에 표시돼요.',
      },
      mine: { title: '아직 답변이 없어요', message: '대기 중인 질문을 열어 첫 답변을 써 보세요.' },
    },
  },
  answer: {
    title: '답변 쓰기',
    field: '답변',
    placeholder: '가능한 원인, 집에서 할 일, 진료가 필요한 때를 알려 주세요',
    hint: '{{min}}자 이상 적어 주세요. 이름, 병원과 함께 공개돼요. 쓰던 글은 이 휴대폰에 저장돼요.',
    correctionNotice: '수정한 답변에는 ‘수정됨’이 표시되고, 에디터가 근거를 다시 확인해요.',
    earlierAnswers: '동료 의사의 답변',
    send: '보내기',
    sendAndNext: '보내고 다음 질문',
    saveCorrection: '수정 내용 저장',
    sent: '답변을 등록했어요.',
    corrected: '답변을 수정했어요.',
  },
};

export const doctor = { en, ko };
