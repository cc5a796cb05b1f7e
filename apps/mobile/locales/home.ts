import type { Translation } from './translation';

const en = {
  greeting: 'Hello, {{nickname}}',
  guestGreeting: 'Welcome to Salpim',
  search: 'Search symptoms or places',
  shortcuts: {
    title: 'Get care',
    openNow: 'Hospitals open now',
    pharmacy: 'Find a pharmacy',
    sunday: 'Open on Sunday',
    screening: 'Cancer screening',
    emergency: 'Emergency rooms',
    ask: 'Ask a doctor',
  },
  answers: {
    title: 'Newest answers',
    emptyTitle: 'No answers yet',
    emptyMessage: 'Verified doctors answer for free.',
  },
};

const ko: Translation<typeof en> = {
  greeting: '{{nickname}}님, 안녕하세요',
  guestGreeting: '오늘도 건강을 살펴요',
  search: '증상, 질환, 답변, 병원 검색',
  shortcuts: {
    title: '어떤 도움이 필요하세요?',
    openNow: '지금 문 연 병원',
    pharmacy: '가까운 약국',
    sunday: '일요일 진료',
    screening: '국가 암검진',
    emergency: '응급실',
    ask: '의사에게 묻기',
  },
  answers: {
    title: '새로 달린 답변',
    emptyTitle: '아직 답변이 없어요',
    emptyMessage: '면허를 확인한 의사가 무료로 답해 드려요.',
  },
};

export const home = { en, ko };
