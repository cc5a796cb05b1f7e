import type { Translation } from '../translation';

const en = {
  title: 'Doctor verification',
  introTitle: 'Answer as a doctor',
  introMessage:
    'An operator checks your licence first. Your name, specialty and hospital appear with your answers; your licence number never does.',
  realName: 'Real name',
  realNameHint: 'As it is written on your licence.',
  licenceNumber: 'Licence number',
  specialty: 'Specialty',
  hospital: 'Hospital',
  searchHospital: 'Search by hospital name',
  hospitalRequired: 'Search for your hospital and choose it from the list.',
  noHospital: 'No hospital has that name. Try a part of it.',
  changeHospital: 'Change hospital',
  submit: 'Apply',
  submitted: 'Your application has been sent.',
  appliedOn: 'Applied on',
  reason: 'Reason',
  edit: 'Change details',
  applyAgain: 'Apply again',
  statuses: {
    pending: {
      title: 'Awaiting verification',
      message: 'You can answer once an operator has verified your licence. We will notify you.',
    },
    verified: { title: 'Licence verified', message: 'You can answer questions in your specialty.' },
    refused: { title: 'Application refused', message: 'Check the reason, then apply again.' },
    revoked: {
      title: 'Verification revoked',
      message: 'You can no longer answer. Check the reason, then apply again.',
    },
  },
  reverify: {
    title: 'Apply with new details?',
    message: 'You cannot answer until an operator has verified them. Your earlier answers stay.',
  },
};

const ko: Translation<typeof en> = {
  title: '의사 인증',
  introTitle: '의사로 답변하기',
  introMessage:
    '운영자가 먼저 면허를 확인해요. 답변에는 이름, 진료과, 병원이 표시되고 면허번호는 공개되지 않아요.',
  realName: '실명',
  realNameHint: '면허증에 적힌 이름을 입력해 주세요.',
  licenceNumber: '면허번호',
  specialty: '진료과',
  hospital: '소속 병원',
  searchHospital: '병원 이름으로 검색',
  hospitalRequired: '병원을 검색한 뒤 목록에서 선택해 주세요.',
  noHospital: '일치하는 병원이 없어요. 이름의 일부만 입력해 보세요.',
  changeHospital: '병원 바꾸기',
  submit: '신청하기',
  submitted: '인증을 신청했어요.',
  appliedOn: '신청일',
  reason: '사유',
  edit: '정보 수정',
  applyAgain: '다시 신청',
  statuses: {
    pending: {
      title: '면허 확인 중',
      message: '운영자가 면허를 확인하면 답변할 수 있어요. 결과는 알림으로 알려 드려요.',
    },
    verified: { title: '면허 확인 완료', message: '내 진료과의 질문에 답변할 수 있어요.' },
    refused: { title: '신청 반려', message: '사유를 확인한 뒤 다시 신청해 주세요.' },
    revoked: {
      title: '인증 해제',
      message: '지금은 답변할 수 없어요. 사유를 확인한 뒤 다시 신청해 주세요.',
    },
  },
  reverify: {
    title: '바뀐 정보로 다시 신청할까요?',
    message: '운영자가 확인할 때까지 답변할 수 없어요. 이전 답변은 그대로 남아요.',
  },
};

export const doctorApplication = { en, ko };
