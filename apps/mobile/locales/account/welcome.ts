import type { Translation } from '../translation';

const en = {
  skip: 'Skip',
  next: 'Next',
  start: 'Get started',
  progress: 'Page {{current}} of {{total}}',
  ask: {
    title: 'Ask a doctor, free',
    message: 'Verified doctors answer your health questions, and editors add the evidence.',
    highlights: {
      first: 'Licence-verified doctors',
      second: 'Answers with references',
      third: 'Anonymous by default',
    },
  },
  find: {
    title: 'Find care that is open',
    message: 'Hospitals and pharmacies near you, nearest first and with no adverts.',
    highlights: { first: 'Open now', second: 'Open on Sunday', third: 'Five cancer screenings' },
  },
  remind: {
    title: 'Never miss a dose',
    message:
      'Reminders ring without a connection or an account. Sign in to earn gifts for good habits.',
    highlights: {
      first: 'Reminders, even offline',
      second: 'A guide to your medicine',
      third: 'Points for a 7-day streak',
    },
  },
};

const ko: Translation<typeof en> = {
  skip: '건너뛰기',
  next: '다음',
  start: '시작하기',
  progress: '{{total}}쪽 중 {{current}}쪽',
  ask: {
    title: '의사에게 무료로 물어보세요',
    message: '면허를 확인한 의사가 답하고, 학술팀이 근거를 더해요.',
    highlights: {
      first: '면허를 확인한 의사',
      second: '참고 자료가 있는 답변',
      third: '기본은 익명 질문',
    },
  },
  find: {
    title: '지금 문 연 곳을 찾아요',
    message: '내 주변 병원과 약국을 광고 없이 가까운 순서로 보여 드려요.',
    highlights: { first: '지금 진료 중', second: '일요일 진료', third: '5대 암 검진 기관' },
  },
  remind: {
    title: '약 먹을 시간을 챙겨 드려요',
    message: '인터넷이나 계정이 없어도 알림이 울려요. 로그인하면 좋은 습관이 선물로 돌아와요.',
    highlights: {
      first: '오프라인에서도 알림',
      second: '내 약에 맞는 복약 안내',
      third: '7일 연속 복용 포인트',
    },
  },
};

export const welcome = { en, ko };
