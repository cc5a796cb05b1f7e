import type { LegalDocument } from './legal-document';

export const TERMS: LegalDocument = {
  effectiveDate: '2027-01-01',
  sections: [
    {
      title: { ko: '서비스와 약관', en: 'The service and these terms' },
      paragraphs: [
        {
          ko: '살핌은 의사 상담, 병원·약국 찾기, 건강정보, 복약 알림을 무료로 제공해요. 이 약관은 이용자와 이 화면 아래에 적힌 운영자 사이에 적용돼요.',
          en: 'Salpim offers doctors’ answers, a hospital and pharmacy finder, health information and medication reminders, all free. These terms apply between you and the operator named at the end of this page.',
        },
      ],
    },
    {
      title: { ko: '진료를 대신하지 않아요', en: 'Not a substitute for care' },
      paragraphs: [
        {
          ko: '답변과 건강정보는 일반적인 정보이며 진단, 처방, 대면 진료가 아니에요. 약을 시작하거나 끊거나 바꾸기 전에는 의사나 약사와 상의해 주세요.',
          en: 'Answers and articles are general information. They are not a diagnosis, a prescription or an in-person visit. Speak to a doctor or pharmacist before starting, stopping or changing a medicine.',
        },
        {
          ko: '모든 질문에 답변이 달리는 것은 아니에요. 응급 상황에는 119, 자살 생각이 들 때는 109에 바로 전화해 주세요.',
          en: 'Not every question gets an answer. In an emergency call 119. If you are thinking of suicide, call 109.',
        },
      ],
    },
    {
      title: { ko: '계정', en: 'Your account' },
      paragraphs: [
        {
          ko: '만 14세 이상이면 본인의 이메일 주소로 가입할 수 있어요. 인증번호는 누구에게도 알려 주지 마세요. 내 정보에서 언제든 계정을 삭제할 수 있어요.',
          en: 'You can sign up with your own e-mail address if you are 14 or older. Never share a sign-in code. You can delete your account from Me at any time.',
        },
      ],
    },
    {
      title: { ko: '질문과 답변', en: 'Questions and answers' },
      paragraphs: [
        {
          ko: '질문은 운영자의 검토를 거쳐 누구나 볼 수 있게 공개돼요. 이름, 연락처, 주민등록번호처럼 사람을 알아볼 수 있는 내용은 적지 마세요. 질문은 하루 5개까지 할 수 있고 30일 뒤에 마감돼요.',
          en: 'Questions become public after an operator’s review. Leave out anything that identifies a person, such as a name, phone number or resident number. You can ask five questions a day, and each closes after 30 days.',
        },
        {
          ko: '글의 권리는 작성자에게 있고, 운영자는 서비스 안에서 글을 보여 주는 데에만 이용해요. 질문은 언제든 내릴 수 있어요. 내리지 않은 공개 질문과 답변은 계정을 삭제한 뒤에도 작성자 정보 없이 남아요.',
          en: 'You keep the rights to what you write, and allow the operator to show it in the service. You can withdraw a question at any time. Other public questions and answers remain, without their author, after an account is erased.',
        },
        {
          ko: '답변은 면허 확인을 마친 의사만 실명으로 할 수 있어요. 답변으로 환자를 유인하거나 의료광고를 해서는 안 돼요.',
          en: 'Only doctors with a verified licence may answer, under their real name. An answer must not solicit patients or advertise.',
        },
      ],
    },
    {
      title: { ko: '금지되는 행위', en: 'What is not allowed' },
      paragraphs: [
        {
          ko: '다른 사람이나 의료인 사칭, 광고, 욕설, 타인의 개인정보 게시, 부정한 포인트 적립, 서비스 방해는 금지돼요. 운영자는 이런 글을 반려하거나 숨기고, 의사 인증을 해제하거나 부정하게 얻은 포인트를 회수할 수 있어요. 이의가 있으면 운영자에게 알려 주세요.',
          en: 'Do not impersonate anyone, advertise, abuse others, post their personal data, earn points dishonestly or disrupt the service. The operator may reject or hide such content, revoke a verification or take back such points. Contact the operator to object to a decision.',
        },
      ],
    },
    {
      title: { ko: '병원 정보와 복약 알림', en: 'Places and reminders' },
      paragraphs: [
        {
          ko: '병원과 약국 정보는 공공데이터를 바탕으로 하며 실제와 다를 수 있으니 방문 전에 전화해 주세요. 복약 알림은 휴대폰의 권한, 절전 설정, 전원 상태에 따라 늦거나 울리지 않을 수 있어요. 꼭 필요한 약은 알림에만 의존하지 마세요.',
          en: 'Details of places come from public data and may be out of date, so call before you go. Your phone’s permissions, power saving or battery can delay or silence a reminder. Do not rely on reminders alone for an essential medicine.',
        },
      ],
    },
    {
      title: { ko: '포인트와 선물', en: 'Points and gifts' },
      paragraphs: [
        {
          ko: '포인트는 현금으로 바꾸거나 양도할 수 없어요. 선물은 재고가 있을 때 신청할 수 있고, 신청이 취소되면 포인트를 돌려드려요. 계정을 삭제하면 포인트와 발송 전인 선물도 사라져요.',
          en: 'Points cannot be exchanged for cash or transferred. Gifts are available while stock lasts, and a cancelled order is refunded. Points and unsent gifts are lost when an account is erased.',
        },
      ],
    },
    {
      title: { ko: '책임, 변경과 분쟁', en: 'Liability, changes and disputes' },
      paragraphs: [
        {
          ko: '운영자는 고의나 과실로 끼친 손해를 법에 따라 책임져요. 약관을 바꾸거나 서비스를 끝낼 때는 7일 전에, 이용자에게 불리한 내용은 30일 전에 알려 드려요.',
          en: 'The operator is liable as the law provides for harm caused by its intent or negligence. It gives 7 days’ notice of a change to these terms or the service, and 30 days’ notice of one to your disadvantage.',
        },
        {
          ko: '이 약관에는 대한민국 법이 적용되고, 관할 법원은 민사소송법에 따라요. 번역본과 뜻이 다르면 한국어본이 우선해요.',
          en: 'The law of the Republic of Korea applies, and its Civil Procedure Act determines the court. The Korean text prevails over this translation.',
        },
      ],
    },
  ],
};
