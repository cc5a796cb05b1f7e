import type { Translation } from '../translation';

const en = {
  terms: 'Terms of service',
  privacy: 'Privacy notice',
  revision: 'In force from {{date}}. Model-written text.',
  operator: 'Operator and privacy contact',
  sources: {
    title: 'Data sources',
    intro:
      'Places and medicine leaflets come from Korean public data. Each detail screen names its source and date. Hours change, so call before you go.',
    facilities: {
      title: 'Hospitals and pharmacies',
      publisher: 'Health Insurance Review and Assessment Service',
    },
    hours: { title: 'Pharmacy and emergency hours', publisher: 'National Medical Center' },
    screenings: {
      title: 'Cancer screening centres',
      publisher: 'NHIS and district offices',
    },
    stations: { title: 'Stations', publisher: 'Seoul Open Data Plaza' },
    leaflets: { title: 'Medicine leaflets', publisher: 'Ministry of Food and Drug Safety' },
  },
};

const ko: Translation<typeof en> = {
  terms: '이용약관',
  privacy: '개인정보 처리방침',
  revision: '{{date}} 시행. AI 모델이 작성한 문서예요.',
  operator: '운영자 및 개인정보 보호 문의',
  sources: {
    title: '데이터 출처',
    intro:
      '병원, 약국, 의약품 정보는 공공데이터를 바탕으로 해요. 상세 화면마다 출처와 기준일을 적어 두었어요. 진료 시간은 바뀔 수 있으니 방문 전에 전화해 주세요.',
    facilities: { title: '전국 병의원 및 약국 현황', publisher: '건강보험심사평가원' },
    hours: { title: '약국·응급의료기관 운영 시간', publisher: '국립중앙의료원' },
    screenings: { title: '암 검진 기관', publisher: '국민건강보험공단, 각 구청' },
    stations: { title: '지하철역', publisher: '서울 열린데이터광장' },
    leaflets: { title: '의약품 정보(e약은요)', publisher: '식품의약품안전처' },
  },
};

export const legal = { en, ko };
