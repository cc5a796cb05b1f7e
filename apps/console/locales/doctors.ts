import type { Translation } from './translation';

const en = {
  description: 'Check each licence and call the hospital before you verify.',
  search: 'Name or licence number',
  statuses: { pending: 'Pending', verified: 'Verified', refused: 'Refused', revoked: 'Revoked' },
  doctor: 'Doctor',
  licence: 'Licence {{number}}',
  hospital: 'Hospital',
  appliedAt: 'Applied',
  verify: {
    label: 'Verify',
    title: 'Verify {{name}}?',
    message:
      'They will answer in public as a doctor of {{hospital}} ({{specialty}}, licence {{number}}).',
    done: 'Doctor verified',
  },
  refuse: {
    label: 'Refuse',
    title: 'Refuse {{name}}?',
    message: 'They can correct the application and apply again.',
    done: 'Application refused',
  },
  revoke: {
    label: 'Revoke',
    title: 'Revoke the verification of {{name}}?',
    message: 'They can no longer answer. Their earlier answers stay.',
    done: 'Verification revoked',
  },
  reason: 'Reason',
  reasonHint: 'They see this in the phone app.',
  emptyPending: 'No applications are waiting',
  emptyPendingHint:
    'Doctors apply under Me in the phone app, where they choose their hospital from the imported places.',
  empty: 'No doctors have this status',
};

const ko: Translation<typeof en> = {
  description: '면허를 조회하고 병원에 재직 여부를 확인한 뒤 인증해 주세요.',
  search: '이름 또는 면허번호',
  statuses: { pending: '확인 대기', verified: '인증됨', refused: '거절됨', revoked: '해제됨' },
  doctor: '의사',
  licence: '면허 {{number}}',
  hospital: '소속 병원',
  appliedAt: '신청일',
  verify: {
    label: '인증',
    title: '{{name}} 님을 인증할까요?',
    message:
      '{{hospital}} 소속 의사({{specialty}}, 면허 {{number}})로 공개 답변을 쓸 수 있게 돼요.',
    done: '의사를 인증했어요',
  },
  refuse: {
    label: '거절',
    title: '{{name}} 님의 신청을 거절할까요?',
    message: '신청자는 내용을 고쳐서 다시 신청할 수 있어요.',
    done: '신청을 거절했어요',
  },
  revoke: {
    label: '인증 해제',
    title: '{{name}} 님의 인증을 해제할까요?',
    message: '더 이상 답변할 수 없게 돼요. 이미 쓴 답변은 남아요.',
    done: '인증을 해제했어요',
  },
  reason: '사유',
  reasonHint: '신청자의 앱에 그대로 보여요.',
  emptyPending: '확인할 신청이 없어요',
  emptyPendingHint: '의사는 앱의 ‘내 정보’에서, 가져온 병원 목록 중 소속 병원을 골라 신청해요.',
  empty: '이 상태의 의사가 없어요',
};

export const doctors = { en, ko };
