import type { Translation } from './translation';

const en = {
  description: 'Check each answer against its sources. Your note appears under it in the app.',
  search: 'Search questions',
  statuses: { waiting: 'Waiting', done: 'Done' },
  empty: {
    waiting: { title: 'No answers are waiting', message: 'New and corrected answers appear here.' },
    done: {
      title: 'No evidence notes yet',
      message: 'Answers move here once their note is saved.',
    },
  },
  note: 'Evidence note',
  noteHint: 'Say in plain words what the sources support.',
  savedNote: 'Published note',
  corrected: 'Corrected',
  outdated: 'Written before the correction',
  saveAndNext: 'Save and next',
  saved: 'Evidence note saved',
};

const ko: Translation<typeof en> = {
  description: '답변을 자료와 대조해 주세요. 근거 노트는 앱에서 답변 아래에 보여요.',
  search: '질문 검색',
  statuses: { waiting: '대기', done: '완료' },
  empty: {
    waiting: {
      title: '근거를 기다리는 답변이 없어요',
      message: '새 답변과 수정된 답변이 여기에 나와요.',
    },
    done: {
      title: '아직 근거 노트가 없어요',
      message: '근거 노트를 저장한 답변이 여기로 옮겨져요.',
    },
  },
  note: '근거 노트',
  noteHint: '자료가 뒷받침하는 내용을 쉬운 말로 적어 주세요.',
  savedNote: '게시된 노트',
  corrected: '답변 수정됨',
  outdated: '답변 수정 전에 작성',
  saveAndNext: '저장하고 다음',
  saved: '근거 노트를 저장했어요',
};

export const evidence = { en, ko };
