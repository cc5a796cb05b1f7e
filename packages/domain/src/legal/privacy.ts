import type { LegalDocument } from './legal-document';

export const PRIVACY_NOTICE: LegalDocument = {
  effectiveDate: '2027-01-01',
  sections: [
    {
      title: { ko: '처리하는 정보와 목적', en: 'What we process, and why' },
      paragraphs: [
        {
          ko: '필수: 이메일 주소, 닉네임, 언어, 동의 일시, 로그인 기록. 계정을 만들고 로그인과 안내 메일을 제공하는 데 써요. 퀴즈 응답, 포인트, 선물 신청, 도움 표시, 신고, 알림은 해당 기능을 제공하려고 기록해요(개인정보 보호법 제15조 제1항 제4호).',
          en: 'Required: your e-mail address, nickname, language, time of consent and sign-in sessions, to run your account and send you mail. Quiz attempts, points, gift orders, helpful marks, reports and notifications are recorded to provide those features (Personal Information Protection Act, Article 15(1)4).',
        },
        {
          ko: '선택: 출생 연도와 성별. 받을 암 검진을 안내하는 데 쓰고, 입력하지 않아도 돼요. 의사 인증을 신청하면 실명, 면허번호, 진료과, 소속 병원을 면허 확인과 답변자 표시에 써요.',
          en: 'Optional: your year of birth and sex, to show which screenings are due. If you apply as a doctor: your real name, licence number, specialty and hospital, to verify you and to attribute your answers.',
        },
      ],
    },
    {
      title: { ko: '건강정보(민감정보)', en: 'Health data' },
      paragraphs: [
        {
          ko: '질문과 거기에 적은 연령대·성별, 약, 복용 기록은 별도의 동의를 받아 답변 제공, 휴대폰 간 동기화, 연속 복용 포인트 적립에만 써요(제23조). 동의하지 않으면 가입할 수 없지만 검색, 건강정보, 복약 알림은 가입 없이 쓸 수 있고, 이때 약과 복용 기록은 휴대폰에만 저장돼요.',
          en: 'Your questions, with any age band and sex, your medicines and your dose history are sensitive data. With your separate consent we use them only to answer you, sync your phones and award streak points (Article 23). Without consent you cannot have an account, but you can search, read and set reminders, and your medicines are stored only on your phone.',
        },
        {
          ko: '검토를 마친 질문은 연령대·성별과 함께 누구에게나 공개돼요. 익명이 기본이며, 익명 질문의 작성자는 의사에게도 보이지 않아요. 공개를 원하지 않으면 내 질문에서 언제든 내릴 수 있어요.',
          en: 'An approved question is public, with its age band and sex. Questions are anonymous by default, to doctors too. To make one private, withdraw it from My questions at any time.',
        },
      ],
    },
    {
      title: { ko: '위치, 검색어와 자동 수집', en: 'Location, searches and tracking' },
      paragraphs: [
        {
          ko: '위치는 허용한 경우에만 주변 검색을 위해 서버로 보내요. 위치와 검색어는 서버에 저장하거나 로그에 남기지 않아요. 위치를 허용하지 않아도 지역 이름으로 찾을 수 있어요.',
          en: 'If you allow it, your position is sent to our server to search nearby. The server neither stores nor logs positions or search text. You can refuse and type an area instead.',
        },
        {
          ko: '과도한 요청을 막기 위해 IP 주소와 이메일 주소의 해시값을 몇 시간 동안 보관해요. 광고나 행태 추적 도구는 쓰지 않아요. 쿠키는 운영 콘솔의 로그인 유지에만 쓰며 브라우저 설정에서 거부할 수 있어요.',
          en: 'To limit abuse we keep hashes of IP and e-mail addresses for a few hours. We use no advertising or tracking tools. Our only cookie keeps staff signed in to the console, and a browser can refuse it.',
        },
      ],
    },
    {
      title: { ko: '보유 기간과 파기', en: 'Retention and erasure' },
      paragraphs: [
        {
          ko: '정보는 계정을 삭제할 때까지 보관해요. 인증번호는 10분, 로그인 기록은 90일이 지나면 만료되어 삭제돼요.',
          en: 'We keep your data until you delete your account. Sign-in codes expire after 10 minutes and sign-in sessions after 90 days, and are then deleted.',
        },
        {
          ko: '삭제를 요청하면 휴대폰의 정보는 바로 지우고, 계정은 7일 뒤에 데이터베이스에서 삭제해요. 운영자가 더 일찍 처리할 수도 있어요. 이메일 주소는 결과 메일을 보낼 때까지만, 길어도 2일 더 보관해요. 공개된 질문과 답변은 작성자, 연령대, 성별 없이 남아요.',
          en: 'When you ask for deletion, your phone is cleared at once and your account is deleted from our database after 7 days, or sooner by an operator. Your address is kept only until the result is mailed, for at most 2 more days. Public questions and answers remain without author, age band or sex.',
        },
      ],
    },
    {
      title: { ko: '제3자 제공과 처리 위탁', en: 'Sharing and processors' },
      paragraphs: [
        {
          ko: '개인정보를 팔지 않으며, 동의나 법령의 근거 없이 제3자에게 제공하지 않아요. 정보는 운영자가 정한 서버에 저장되고, 메일은 운영자가 정한 메일 서버로 보내요. 위탁 업체와 국외 이전 여부는 아래 연락처로 확인할 수 있어요.',
          en: 'We do not sell personal data, or give it to others without your consent or a legal duty. It is stored on servers, and mail is sent through a mail server, that the operator chooses. The contact below can tell you of any processor or transfer abroad.',
        },
        {
          ko: '지도, 영상, 외부 링크를 열면 해당 제공자가 IP 주소 등을 받을 수 있고, 여기에는 그 제공자의 방침이 적용돼요.',
          en: 'When you open a map, video or outside link, its provider may receive details such as your IP address, under its own policy.',
        },
      ],
    },
    {
      title: { ko: '이용자의 권리', en: 'Your rights' },
      paragraphs: [
        {
          ko: '열람, 정정, 삭제, 처리정지, 동의 철회를 요구할 수 있어요(제35조~제37조). 내 정보의 ‘내 데이터 내보내기’, ‘프로필 수정’, ‘내 데이터 삭제’를 쓰거나, 본인 또는 대리인이 아래 연락처로 요청하면 10일 안에 답해 드려요. 만 14세 미만은 가입할 수 없어요.',
          en: 'You may see, correct or erase your data, stop its processing or withdraw consent (Articles 35 to 37). Use Export my data, Edit profile or Delete my data in Me. You or your representative can also write to the contact below, who replies within 10 days. Children under 14 cannot sign up.',
        },
      ],
    },
    {
      title: { ko: '안전 조치', en: 'Security' },
      paragraphs: [
        {
          ko: '인증번호와 로그인 토큰은 서버에 해시값으로만 저장하고, 휴대폰에서는 토큰을 보안 저장소에 보관해요. 운영진의 권한은 역할별로 제한하고 처리 내역을 기록해요. 메일과 서버 로그에는 건강정보를 담지 않아요.',
          en: 'The server stores codes and tokens only as hashes, and your phone keeps tokens in its secure storage. Staff access is limited by role, and staff actions are recorded. E-mails and server logs hold no health text.',
        },
      ],
    },
    {
      title: { ko: '문의, 권리 구제와 변경', en: 'Complaints and changes' },
      paragraphs: [
        {
          ko: '개인정보 보호 업무와 고충 처리는 아래 운영자가 맡아요. 개인정보침해 신고센터(118)나 개인정보 분쟁조정위원회(1833-6972)에도 도움을 요청할 수 있어요. 이 방침을 바꿀 때는 시행 7일 전에 알려 드려요.',
          en: 'The operator below is responsible for privacy and handles complaints. You can also call the Personal Information Infringement Report Center (118) or the Personal Information Dispute Mediation Committee (1833-6972). We give 7 days’ notice of a change to this notice.',
        },
      ],
    },
  ],
};
