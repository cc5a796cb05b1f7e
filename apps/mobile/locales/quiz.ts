import type { Translation } from './translation';

const en = {
  title: 'Daily quiz',
  today: "Today's quiz",
  reward: 'Answer correctly for {{points}} points',
  start: 'Take the quiz',
  review: 'See the explanation',
  submit: 'Check my answer',
  signInToAnswer: 'Sign in to answer',
  correct: 'Correct!',
  incorrect: 'Not this time',
  earned: 'You earned {{points}} points',
  correctChoice: 'Correct answer',
  yourChoice: 'Your answer',
  next: 'A new question comes at midnight, Korea time.',
  seeRewards: 'See my points',
  none: {
    title: 'No quiz today',
    message: 'Come back tomorrow for a new question.',
    action: 'Read the library',
  },
};

const ko: Translation<typeof en> = {
  title: '건강 퀴즈',
  today: '오늘의 퀴즈',
  reward: '맞히면 {{points}}포인트를 드려요',
  start: '퀴즈 풀기',
  review: '해설 보기',
  submit: '정답 확인',
  signInToAnswer: '로그인하고 풀기',
  correct: '정답이에요!',
  incorrect: '아쉬워요',
  earned: '{{points}}포인트를 받았어요',
  correctChoice: '정답',
  yourChoice: '내가 고른 답',
  next: '새 문제는 한국 시간 자정에 나와요.',
  seeRewards: '내 포인트 보기',
  none: {
    title: '오늘은 퀴즈가 없어요',
    message: '내일 새 문제로 다시 만나요.',
    action: '건강정보 읽기',
  },
};

export const quiz = { en, ko };
