import type { Translation } from '../translation';

const en = {
  title: 'Delete my data',
  heading: 'What happens when you delete',
  steps: {
    now: {
      title: 'At once',
      message:
        'Medicines, dose history, reminders and saved places are cleared from this phone. Your other phones clear when they next connect.',
    },
    later: {
      title: 'After {{days}} days',
      message:
        'We erase your profile, medicines, dose history and points, cancel unsent gifts and e-mail you the result. You can cancel until it is done.',
    },
    kept: {
      title: 'What stays',
      message:
        'Public questions and their answers stay, without your name, age band or sex. Withdraw a question first if you want it hidden.',
    },
  },
  confirmTitle: 'Delete your data?',
  confirmMessage: 'Your reminders stop now, and your account is erased within {{days}} days.',
  confirm: 'Delete',
  pendingTitle: 'Pending deletion',
  pendingMessage:
    'Your account will be erased by {{date}}. Until it is, you can cancel and get your medicines and points back.',
  cancel: 'Cancel deletion',
  cancelled: 'Deletion cancelled. Welcome back.',
};

const ko: Translation<typeof en> = {
  title: '내 데이터 삭제',
  heading: '삭제하면 이렇게 돼요',
  steps: {
    now: {
      title: '지금 바로',
      message:
        '이 휴대폰의 약, 복용 기록, 복약 알림, 저장한 장소가 지워져요. 다른 휴대폰은 다음에 연결될 때 지워져요.',
    },
    later: {
      title: '{{days}}일 뒤',
      message:
        '프로필, 약, 복용 기록, 포인트를 삭제하고 발송 전인 선물을 취소한 뒤 결과를 메일로 알려 드려요. 삭제되기 전에는 취소할 수 있어요.',
    },
    kept: {
      title: '남는 것',
      message:
        '공개된 질문과 답변은 이름, 연령대, 성별 없이 남아요. 남기고 싶지 않은 질문은 먼저 내려 주세요.',
    },
  },
  confirmTitle: '데이터를 삭제할까요?',
  confirmMessage: '복약 알림이 바로 멈추고, 계정은 {{days}}일 안에 삭제돼요.',
  confirm: '삭제',
  pendingTitle: '삭제 대기 중',
  pendingMessage:
    '{{date}}까지 계정이 삭제돼요. 삭제되기 전에 취소하면 약과 포인트를 되찾을 수 있어요.',
  cancel: '삭제 취소',
  cancelled: '삭제를 취소했어요. 다시 만나 반가워요.',
};

export const deletion = { en, ko };
