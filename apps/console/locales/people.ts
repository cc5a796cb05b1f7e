import type { Translation } from './translation';

const en = {
  description: 'To appoint someone, have them sign in once, here or in the phone app.',
  search: 'E-mail address or nickname',
  account: 'Account',
  role: 'Role',
  allRoles: 'All roles',
  joinedAt: 'Joined',
  pendingDeletion: 'Pending deletion',
  changeRole: 'Change role',
  roleChanged: 'Role changed',
  roleHints: {
    member: 'No editing or operating. A verified doctor keeps the doctor inbox.',
    editor: 'Writes evidence notes, and publishes articles, encyclopedia entries and quizzes.',
    operator:
      'Can do everything in the console, including erasing accounts and changing your role.',
  },
  empty: 'There are no accounts yet',
  points: {
    title: 'Points',
    adjust: 'Adjust points',
    balance: '{{nickname}} has {{points}} points.',
    amount: 'Points to add',
    amountHint: 'Enter a negative number to take points away.',
    adjusted: 'Points adjusted',
    history: 'Point history',
    reason: 'Reason',
    at: 'Time',
    reasons: {
      quiz_correct: 'Quiz',
      dose_streak: 'Dose streak',
      redeem: 'Gift',
      refund: 'Gift refund',
      admin: 'Adjustment',
    },
    empty: 'No points yet',
  },
  deletions: {
    description:
      'Each account is erased automatically {{days}} days after its request. Until then its owner can cancel.',
    requestedAt: 'Requested',
    dueAt: 'Erased automatically',
    erase: 'Erase now',
    eraseTitle: 'Erase {{email}} now?',
    eraseMessage:
      'Its profile, medicines, dose logs and points are removed for good. Public questions stay, without an author.',
    erased: 'Account erased',
    empty: 'No accounts are pending deletion',
  },
};

const ko: Translation<typeof en> = {
  description: '권한을 주려면 그 사람이 먼저 콘솔이나 앱에 한 번 로그인해야 해요.',
  search: '이메일 또는 닉네임',
  account: '계정',
  role: '권한',
  allRoles: '모든 권한',
  joinedAt: '가입일',
  pendingDeletion: '삭제 대기',
  changeRole: '권한 변경',
  roleChanged: '권한을 바꿨어요',
  roleHints: {
    member: '편집과 운영 권한이 없어요. 인증된 의사는 질문함을 계속 쓸 수 있어요.',
    editor: '근거 노트를 쓰고 건강 기사, 질병 백과, 퀴즈를 게시해요.',
    operator: '계정 삭제와 다른 운영자의 권한 변경을 포함해 콘솔의 모든 일을 할 수 있어요.',
  },
  empty: '아직 계정이 없어요',
  points: {
    title: '포인트',
    adjust: '포인트 조정',
    balance: '{{nickname}} 님은 {{points}}포인트를 가지고 있어요.',
    amount: '더할 포인트',
    amountHint: '차감하려면 음수를 입력해 주세요.',
    adjusted: '포인트를 조정했어요',
    history: '포인트 내역',
    reason: '사유',
    at: '시각',
    reasons: {
      quiz_correct: '퀴즈 정답',
      dose_streak: '연속 복용',
      redeem: '선물 교환',
      refund: '선물 환불',
      admin: '운영자 조정',
    },
    empty: '아직 포인트 내역이 없어요',
  },
  deletions: {
    description: '요청 {{days}}일 뒤에 자동으로 삭제돼요. 그 전에는 본인이 취소할 수 있어요.',
    requestedAt: '요청 시각',
    dueAt: '자동 삭제 예정',
    erase: '지금 삭제',
    eraseTitle: '{{email}} 계정을 지금 삭제할까요?',
    eraseMessage:
      '프로필, 약, 복용 기록, 포인트가 영구히 지워져요. 공개된 질문은 작성자 없이 남아요.',
    erased: '계정을 삭제했어요',
    empty: '삭제 대기 중인 계정이 없어요',
  },
};

export const people = { en, ko };
