import type { Translation } from './translation';

const en = {
  title: 'Medicine leaflet',
  ingredients: 'Active ingredients',
  sections: {
    uses: 'What it is for',
    directions: 'How to use it',
    warnings: 'Know this before use',
    precautions: 'Precautions',
    interactions: 'Other medicines and food',
    sideEffects: 'Possible side effects',
    storage: 'How to store it',
  },
  notice: {
    mfds: 'This is the official leaflet, which is published in Korean only.',
    sample: 'This is a sample of an invented product. Do not follow it.',
  },
  source: {
    mfds: 'Source: Ministry of Food and Drug Safety (e약은요)',
    sample: 'Source: model-written sample',
  },
  revised: 'Revised {{date}}',
  advice:
    'A leaflet does not cover everything. If your prescription differs from it, or you are unsure, ask your doctor or pharmacist.',
  findPharmacy: 'Find a pharmacy',
};

const ko: Translation<typeof en> = {
  title: '의약품 안내문',
  ingredients: '주성분',
  sections: {
    uses: '어디에 쓰는 약인가요?',
    directions: '어떻게 사용하나요?',
    warnings: '쓰기 전에 꼭 알아 두세요',
    precautions: '주의할 점',
    interactions: '조심할 약과 음식',
    sideEffects: '나타날 수 있는 이상반응',
    storage: '보관 방법',
  },
  notice: {
    mfds: '식품의약품안전처가 공개한 공식 안내문이에요.',
    sample: '실제로는 없는 제품의 샘플이에요. 따라 하지 마세요.',
  },
  source: { mfds: '출처: 식품의약품안전처 e약은요', sample: '출처: AI 모델이 쓴 샘플' },
  revised: '{{date}} 수정',
  advice:
    '안내문에 모든 내용이 담겨 있지는 않아요. 처방과 다르거나 궁금한 점이 있으면 의사나 약사에게 물어보세요.',
  findPharmacy: '약국 찾기',
};

export const leaflets = { en, ko };
