import type { Translation } from './translation';

const en = {
  description: 'On these dates, “Open now” follows each place’s holiday hours.',
  search: 'Search holidays',
  add: 'Add holiday',
  added: 'Holiday added',
  name: 'Name',
  date: 'Date',
  source: 'Source',
  sources: { gazette: 'Official gazette', operator: 'Added by an operator' },
  includePast: 'Include past dates',
  remove: 'Remove',
  removeTitle: 'Remove {{name}}?',
  removeMessage: 'On {{date}}, places will show their ordinary hours.',
  removed: 'Holiday removed',
  empty: 'No holidays are coming up',
  emptyHint: 'Add the announced dates, so that closed places are not shown as open.',
};

const ko: Translation<typeof en> = {
  description: '이 날짜에는 각 병원·약국의 공휴일 운영 시간으로 운영 여부를 안내해요.',
  search: '공휴일 검색',
  add: '공휴일 추가',
  added: '공휴일을 추가했어요',
  name: '이름',
  date: '날짜',
  source: '출처',
  sources: { gazette: '관보', operator: '운영자 추가' },
  includePast: '지난 날짜 포함',
  remove: '삭제',
  removeTitle: '‘{{name}}’ 공휴일을 삭제할까요?',
  removeMessage: '{{date}}에는 평소 운영 시간으로 안내해요.',
  removed: '공휴일을 삭제했어요',
  empty: '다가오는 공휴일이 없어요',
  emptyHint: '쉬는 곳이 운영 중으로 나오지 않도록 발표된 날짜를 추가해 주세요.',
};

export const holidays = { en, ko };
