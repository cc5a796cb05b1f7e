import type { Translation } from './translation';

const en = {
  title: 'Cancer screening',
  heading: 'Which screenings am I due?',
  summary: 'National screening for five cancers',
  introduction:
    'See what the National Cancer Screening Programme offers you or someone in your family. What you enter here is not saved.',
  birthYear: 'Year of birth',
  birthYearExample: 'For example, 1975',
  birthYearError: 'Enter a year from {{min}} to {{max}}.',
  sex: 'Sex',
  sexes: { female: 'Female', male: 'Male' },
  programmeTitle: 'What the programme offers',
  resultsTitle: 'For the year you turn {{age}}',
  status: {
    due: 'Due this year',
    dueIfHighRisk: 'Due this year if at high risk',
    later: 'Due in {{year}}',
    laterIfHighRisk: 'Due in {{year}} if at high risk',
    notOffered: 'Not offered',
  },
  cancers: {
    stomach: {
      name: 'Stomach cancer',
      rule: 'From 40, every two years',
      detail: 'An endoscopy of the stomach, or a barium X-ray.',
    },
    breast: {
      name: 'Breast cancer',
      rule: 'Women from 40, every two years',
      detail: 'A mammogram.',
    },
    colorectal: {
      name: 'Colorectal cancer',
      rule: 'From 50, every year',
      detail: 'A stool test for hidden blood, then a colonoscopy if it is positive.',
    },
    liver: {
      name: 'Liver cancer',
      rule: 'From 40 at high risk, every six months',
      detail: 'An ultrasound and a blood test. High risk includes cirrhosis and hepatitis B or C.',
    },
    lung: {
      name: 'Lung cancer',
      rule: 'From 54 to 74 at high risk, every two years',
      detail:
        'A low-dose chest CT. High risk means smoking for 30 pack-years or more, such as a pack a day for 30 years. If you have quit, ask NHIS.',
    },
  },
  findCentres: 'Find screening centres',
  nhis: {
    title: 'NHIS has the last word',
    message:
      'Two-yearly screenings fall in odd years if you were born in one, and in even years otherwise. The National Health Insurance Service can confirm yours, or add one that you missed last year. If you have symptoms, see a doctor without waiting.',
    call: 'Call NHIS on {{phoneNumber}}',
  },
};

const ko: Translation<typeof en> = {
  title: '국가암검진',
  heading: '올해 받을 암검진은?',
  summary: '5대암 국가검진 대상을 확인해요',
  introduction:
    '나와 가족이 받을 수 있는 국가암검진을 확인해 보세요. 여기에 입력한 내용은 저장하지 않아요.',
  birthYear: '출생 연도',
  birthYearExample: '예: 1975',
  birthYearError: '{{min}}년부터 {{max}}년 사이로 입력해 주세요.',
  sex: '성별',
  sexes: { female: '여성', male: '남성' },
  programmeTitle: '5대암 검진 안내',
  resultsTitle: '올해 만 {{age}}세가 되는 분의 검진',
  status: {
    due: '올해 대상',
    dueIfHighRisk: '고위험군이면 올해 대상',
    later: '{{year}}년 대상',
    laterIfHighRisk: '고위험군이면 {{year}}년 대상',
    notOffered: '대상 아님',
  },
  cancers: {
    stomach: {
      name: '위암',
      rule: '40세 이상, 2년마다',
      detail: '위내시경이나 위장조영검사를 받아요.',
    },
    breast: { name: '유방암', rule: '40세 이상 여성, 2년마다', detail: '유방촬영검사를 받아요.' },
    colorectal: {
      name: '대장암',
      rule: '50세 이상, 해마다',
      detail: '대변검사(분변잠혈검사)를 먼저 하고, 양성이면 대장내시경을 받아요.',
    },
    liver: {
      name: '간암',
      rule: '40세 이상 고위험군, 6개월마다',
      detail:
        '간 초음파와 혈액검사를 받아요. 간경변증이나 B형·C형 간염 등이 있으면 고위험군이에요.',
    },
    lung: {
      name: '폐암',
      rule: '54~74세 고위험군, 2년마다',
      detail:
        '저선량 흉부 CT를 찍어요. 30갑년(예: 하루 한 갑씩 30년) 이상 흡연했다면 고위험군이에요. 담배를 끊었다면 공단에 확인해 주세요.',
    },
  },
  findCentres: '검진기관 찾기',
  nhis: {
    title: '최종 대상은 공단에서 확인해요',
    message:
      '2년 주기 검진은 홀수 해에 태어났으면 홀수 해에, 짝수 해에 태어났으면 짝수 해에 받아요. 국민건강보험공단에서 대상을 확인하고, 작년에 놓친 검진도 신청할 수 있어요. 증상이 있다면 기다리지 말고 진료를 받으세요.',
    call: '공단 {{phoneNumber}} 전화',
  },
};

export const screenings = { en, ko };
