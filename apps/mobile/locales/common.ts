import type { Translation } from './translation';

const en = {
  appName: 'Salpim',
  tabs: { index: 'Home', qna: 'Q&A', find: 'Find', library: 'Library', me: 'Me' },
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  save: 'Save',
  retry: 'Retry',
  seeAll: 'See all',
  choose: 'Choose',
  clearSearch: 'Clear search',
  loading: 'Loading',
  references: 'References',
  signIn: 'Sign in',
  goHome: 'Go to Home',
  characterCount: '{{current}} / {{max}}',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  offline: {
    title: 'You are offline',
    message: 'Check your connection and try again.',
    toast: 'You are offline. Connect and try again.',
    savedCopy: 'Offline. Showing what was saved.',
  },
  error: {
    title: 'This did not load',
    timeout: 'This is taking too long. Please try again.',
    unexpected: 'Something went wrong. Please try again.',
    savedCopy: 'Could not refresh. Showing what was saved.',
    link: 'This phone cannot open that link.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved data is safe. Try opening the screen again.',
  },
  notFound: {
    title: 'This page does not exist',
    message: 'The link may be old or the page may have been removed.',
  },
};

const ko: Translation<typeof en> = {
  appName: '살핌',
  tabs: { index: '홈', qna: '상담', find: '찾기', library: '건강정보', me: '내 정보' },
  back: '뒤로',
  cancel: '취소',
  close: '닫기',
  done: '완료',
  save: '저장',
  retry: '다시 시도',
  seeAll: '전체 보기',
  choose: '선택',
  clearSearch: '검색어 지우기',
  loading: '불러오는 중',
  references: '참고 자료',
  signIn: '로그인',
  goHome: '홈으로',
  characterCount: '{{current}} / {{max}}',
  discard: {
    title: '저장하지 않고 나갈까요?',
    message: '입력한 내용이 아직 저장되지 않았어요.',
    confirm: '나가기',
    cancel: '계속 입력',
  },
  offline: {
    title: '인터넷에 연결되어 있지 않아요',
    message: '연결을 확인한 뒤 다시 시도해 주세요.',
    toast: '오프라인 상태예요. 연결한 뒤 다시 시도해 주세요.',
    savedCopy: '오프라인이라 저장된 내용을 보여 드려요.',
  },
  error: {
    title: '불러오지 못했어요',
    timeout: '응답이 너무 늦어요. 다시 시도해 주세요.',
    unexpected: '문제가 생겼어요. 다시 시도해 주세요.',
    savedCopy: '새로 고치지 못해 저장된 내용을 보여 드려요.',
    link: '이 휴대폰에서는 링크를 열 수 없어요.',
  },
  crash: { title: '문제가 생겼어요', message: '저장된 내용은 안전해요. 화면을 다시 열어 주세요.' },
  notFound: { title: '없는 페이지예요', message: '오래된 링크이거나 삭제된 페이지일 수 있어요.' },
};

export const common = { en, ko };
