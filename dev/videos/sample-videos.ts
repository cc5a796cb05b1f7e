import type { VideoInput } from '@salpim/contract/library-inputs';

interface SampleVideo extends Pick<
  VideoInput,
  'specialty' | 'translations' | 'references' | 'tags'
> {
  fileName: string;
  /** The starter diseases that list this video. */
  diseaseSlugs: string[];
}

export const SAMPLE_VIDEO_DURATION_SEC = 20;

/** Silent H.264 slide shows with model-written captions. Each description repeats its captions. */
export const SAMPLE_VIDEOS: SampleVideo[] = [
  {
    fileName: 'home-blood-pressure.mp4',
    specialty: 'family-medicine',
    diseaseSlugs: ['high-blood-pressure', 'type-2-diabetes', 'high-cholesterol'],
    tags: ['고혈압', 'Hypertension'],
    references: [
      'Teladoc Health. How to check your blood pressure. https://www.teladochealth.com/library/article/how-to-check-your-blood-pressure',
    ],
    translations: {
      ko: {
        title: '집에서 혈압 재기',
        description:
          '재기 30분 전부터 식사, 커피, 담배, 운동을 피해요. 두 발을 바닥에 두고 5분 동안 쉰 뒤, 맨팔에 감은 커프를 심장 높이에 맞춰요. 매일 같은 시간에 재요.',
      },
      en: {
        title: 'Measuring blood pressure at home',
        description:
          'Avoid food, caffeine, smoking and exercise for 30 minutes beforehand. Sit for five minutes with both feet down, and keep the cuff on a bare arm, level with your heart. Measure at the same time each day.',
      },
    },
  },
  {
    fileName: 'hand-washing.mp4',
    specialty: 'preventive-medicine',
    diseaseSlugs: [
      'common-cold',
      'flu',
      'gastroenteritis',
      'hand-foot-and-mouth',
      'conjunctivitis',
    ],
    tags: ['위생', 'Hygiene'],
    references: [
      'St John Ambulance. How to properly wash your hands. https://ade-cms.sja.org.uk/what-we-do/Coronavirus-support/how-to-properly-wash-your-hands',
    ],
    translations: {
      ko: {
        title: '올바른 손 씻기',
        description:
          '손을 적시고 비누를 충분히 묻혀요. 손바닥, 손등, 손가락 사이를 문지르고 엄지와 손끝도 빠뜨리지 않아요. 물로 헹군 뒤 완전히 말려요.',
      },
      en: {
        title: 'How to wash your hands',
        description:
          'Wet your hands and soap them all over. Rub the palms, the backs and between the fingers, and remember both thumbs and the fingertips. Rinse, then dry them fully.',
      },
    },
  },
  {
    fileName: 'tooth-brushing.mp4',
    specialty: 'dentistry',
    diseaseSlugs: ['tooth-decay', 'gum-disease'],
    tags: ['충치', 'Tooth decay'],
    references: [
      'NHS inform. Teeth cleaning guide. https://www.nhsinform.scot/healthy-living/dental-health/your-teeth/teeth-cleaning-guide/',
    ],
    translations: {
      ko: {
        title: '충치를 막는 양치 습관',
        description:
          '불소가 든 치약으로 하루 두 번, 2분씩 이의 모든 면을 닦아요. 한 번은 꼭 자기 직전에 닦아요.',
      },
      en: {
        title: 'Brushing that prevents decay',
        description:
          'Choose a fluoride toothpaste and reach every side of every tooth. Take two minutes, twice a day, and make one of them just before bed.',
      },
    },
  },
  {
    fileName: 'nosebleed.mp4',
    specialty: 'otolaryngology',
    diseaseSlugs: ['allergic-rhinitis', 'sinusitis'],
    tags: ['응급처치', 'First aid'],
    references: [
      "Patient. Dr Luisa Dillner's guide to nosebleeds. http://patient.info/in/wellbeing/health/dr-luisa-dillner-s-guide-to-nosebleeds",
    ],
    translations: {
      ko: {
        title: '코피 멈추는 법',
        description:
          '고개를 앞으로 숙이고 말랑한 콧방울을 10분 이상 꽉 잡아요. 멎은 뒤에는 코를 훌쩍이거나 닦지 않아요. 피가 많고 멎지 않으면 응급실에 가요.',
      },
      en: {
        title: 'How to stop a nosebleed',
        description:
          'Tip your head forward and squeeze the soft part of the nose for at least ten minutes. Once it stops, leave your nose alone. Heavy bleeding that goes on needs emergency care.',
      },
    },
  },
];
