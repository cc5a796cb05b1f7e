import type { Services } from '@salpim/api/common/services';
import { leaflets } from '@salpim/api/db/schema/leaflets';
import type { LeafletSection } from '@salpim/contract/leaflets';
import { getKoreaDate } from '@salpim/domain/korea-time';
import { toSearchKey } from '@salpim/domain/text';

const FIRST_SAMPLE_ID = 900_000_001;

const SAMPLE_PRODUCTS = [
  { name: '살핌해열정500밀리그램(샘플)', ingredients: ['아세트아미노펜'], use: '열과 두통' },
  {
    name: '살핌종합감기캡슐(샘플)',
    ingredients: ['아세트아미노펜', '클로르페니라민말레산염', '구아이페네신'],
    use: '콧물, 기침 같은 감기 증상',
  },
  { name: '살핌소염정(샘플)', ingredients: ['이부프로펜'], use: '관절통과 근육통' },
  { name: '살핌혈압정(샘플)', ingredients: ['암로디핀베실산염'], use: '고혈압' },
  { name: '살핌혈당정(샘플)', ingredients: ['메트포르민염산염'], use: '제2형 당뇨병' },
  { name: '살핌알레르기정(샘플)', ingredients: ['세티리진염산염'], use: '알레르기 비염' },
  { name: '살핌소화정(샘플)', ingredients: ['판크레아틴', '시메티콘'], use: '소화불량' },
  { name: '살핌위장정(샘플)', ingredients: ['파모티딘'], use: '속쓰림' },
  { name: '살핌칼슘디정(샘플)', ingredients: ['탄산칼슘', '콜레칼시페롤'], use: '칼슘 보충' },
  {
    name: '살핌인공눈물점안액(샘플)',
    ingredients: ['카르복시메틸셀룰로오스나트륨'],
    use: '눈의 건조감',
  },
];

function createSections(use: string): LeafletSection[] {
  return [
    { kind: 'uses', paragraphs: [`이 약은 ${use}에 사용하는 가상의 제품입니다.`] },
    {
      kind: 'directions',
      paragraphs: [
        '실제 안내문에는 한 번에 쓰는 양과 하루 횟수가 여기에 나옵니다.',
        '의사나 약사가 정해 준 방법을 따르십시오.',
      ],
    },
    {
      kind: 'warnings',
      paragraphs: ['같은 성분이 든 다른 약을 쓰고 있다면 먼저 약사와 상의하십시오.'],
    },
    {
      kind: 'precautions',
      paragraphs: ['임신 중이거나 수유 중이라면 사용하기 전에 의사 또는 약사와 상의하십시오.'],
    },
    {
      kind: 'sideEffects',
      paragraphs: ['발진이나 가려움이 나타나면 의사 또는 약사와 상의하십시오.'],
    },
    {
      kind: 'storage',
      paragraphs: ['습기와 빛을 피해 어린이의 손이 닿지 않는 곳에 보관하십시오.'],
    },
  ];
}

export async function seedLeaflets({ db, clock }: Services): Promise<void> {
  if ((await db.$count(leaflets)) > 0) return;
  await db.insert(leaflets).values(
    SAMPLE_PRODUCTS.map(({ name, ingredients, use }, index) => ({
      id: String(FIRST_SAMPLE_ID + index),
      source: 'sample' as const,
      sourceDate: getKoreaDate(clock.now()),
      name,
      searchKey: toSearchKey(name),
      company: '살핌샘플제약',
      ingredients,
      sections: createSections(use),
    })),
  );
}
