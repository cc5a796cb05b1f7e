import type { SampleQuestion } from './sample-question';

/** Model-written samples. No doctor wrote or reviewed them. */
export const ANSWERED_QUESTIONS: SampleQuestion[] = [
  {
    specialty: 'dermatology',
    ageHours: 9,
    isByTestMember: true,
    ageBand: 'child',
    sex: 'female',
    title: '아이 아토피, 보습제는 하루에 몇 번 발라야 하나요?',
    body: '여섯 살 조카가 팔꿈치 안쪽과 무릎 뒤를 밤마다 긁어요. 목욕 후에 로션을 한 번 바르는데 금방 다시 건조해져요. 목욕은 매일 해도 되는지도 궁금해요.',
    answer: {
      body: '향이 없는 보습제를 하루 두 번 이상, 증상이 없는 곳까지 넉넉히 발라 주세요. 목욕은 매일 해도 되지만 미지근한 물로 10분 안에 끝내고, 물기를 톡톡 닦은 뒤 바로 바르는 것이 좋아요.\n\n가려워서 잠을 설칠 정도라면 바르는 약이 필요할 수 있으니 진료를 받아 보세요. 진물이나 노란 딱지, 열이 있으면 감염일 수 있어 그날 바로 진료가 필요해요.',
      helpfulCount: 7,
      evidence: {
        diseaseSlug: 'atopic-eczema',
        text: '꾸준한 보습이 아토피 피부염 관리의 기본이에요. 하루 두 번 이상 바르고, 목욕은 짧고 미지근하게 하도록 권해요.',
      },
    },
  },
  {
    specialty: 'internal-medicine',
    ageHours: 14,
    ageBand: '30s',
    title: 'Do I need antibiotics for a cold with yellow mucus?',
    body: 'I have had a blocked nose and a cough for five days. The mucus turned yellow yesterday. I have no fever and can work as usual.',
    answer: {
      body: 'Probably not. Mucus often turns yellow or green during an ordinary cold, and antibiotics do nothing against the viruses that cause one. Rest, drink plenty and try a saline rinse.\n\nSee a doctor if it lasts more than ten days without improving, gets worse after getting better, or you have a high fever. Shortness of breath needs care straight away.',
      helpfulCount: 5,
      evidence: {
        diseaseSlug: 'common-cold',
        text: 'Colds are viral and normally clear within a week or two. Antibiotics do not shorten them.',
      },
    },
  },
  {
    specialty: 'paediatrics',
    ageHours: 22,
    anonymous: false,
    ageBand: 'child',
    sex: 'male',
    title: '수족구 걸린 아이가 밥을 안 먹어요',
    body: '세 살 아이가 그저께 수족구 진단을 받았어요. 열은 내렸는데 입이 아프다며 밥을 거의 안 먹어요. 우유는 조금씩 마시고 소변도 보고 있어요.',
    answer: {
      body: '며칠 덜 먹는 것보다 수분이 더 중요해요. 차가운 물이나 우유, 식힌 죽처럼 부드러운 것을 조금씩 자주 주시고 신 주스는 피하세요.\n\n소변이 눈에 띄게 줄거나 울어도 눈물이 안 나면 탈수일 수 있으니 바로 진료를 받으세요. 축 처져 깨우기 어렵거나 계속 토하거나 경련을 하면 119에 전화하세요.',
      helpfulCount: 6,
      evidence: {
        diseaseSlug: 'hand-foot-and-mouth',
        text: '수족구병은 대부분 7~10일 안에 나아요. 입안 통증으로 탈수가 생기지 않는지 살피는 것이 중요해요.',
      },
    },
  },
  {
    specialty: 'orthopaedics',
    ageHours: 30,
    ageBand: '40s',
    sex: 'female',
    title: '아침에 첫발을 디딜 때 발뒤꿈치 통증이 심해요',
    body: '한 달 전부터 일어나서 처음 걸을 때 오른쪽 뒤꿈치가 찌르듯 아파요. 조금 걸으면 나아져요. 하루 여덟 시간 서서 일하고 있어요.',
    answer: {
      body: '족저근막염에서 흔히 보이는 양상이에요. 맨발과 납작한 신발을 피하고, 일어나기 전에 종아리와 발바닥을 부드럽게 늘여 주세요. 일한 뒤에는 수건에 싼 얼음을 15분쯤 대면 도움이 돼요.\n\n이미 한 달이 지났으니 한번 진찰을 받아 보세요. 붓거나 저리거나 밤에도 아프면 다른 원인을 확인해야 해요.',
      helpfulCount: 4,
      evidence: {
        diseaseSlug: 'plantar-fasciitis',
        text: '아침 첫걸음의 뒤꿈치 통증은 족저근막염의 대표 증상이고, 오래 서서 일하면 더 잘 생겨요.',
      },
    },
  },
  {
    specialty: 'dermatology',
    ageHours: 52,
    ageBand: '60s',
    sex: 'male',
    title: '옆구리 한쪽이 따갑더니 물집이 생겼어요',
    body: '사흘 전부터 왼쪽 옆구리가 옷만 스쳐도 따가웠는데 오늘 아침에 작은 물집이 띠처럼 올라왔어요. 연고만 발라도 될까요?',
    answer: {
      body: '대상포진일 수 있어 오늘 안에 진료를 받으시는 것이 좋아요. 먹는 항바이러스제는 발진이 생긴 뒤 72시간 안에 시작할 때 효과가 가장 커요. 물집은 터뜨리지 말고 헐렁한 옷으로 덮어 두세요.',
      helpfulCount: 3,
      evidence: {
        diseaseSlug: 'shingles',
        text: '항바이러스제를 일찍 시작하면 통증이 오래 남을 가능성을 줄일 수 있어요.',
      },
      correction: '딱지가 앉을 때까지는 임신부, 신생아, 면역이 약한 분과의 접촉을 피해 주세요.',
    },
  },
  {
    specialty: 'neurology',
    ageHours: 70,
    ageBand: '30s',
    sex: 'female',
    title: '두통 때문에 진통제를 일주일에 네 번 먹어요',
    body: '관자놀이가 욱신거리고 속이 메스꺼운 두통이 몇 년째 있어요. 요즘은 약을 먹는 날이 늘었는데 오히려 더 자주 아픈 것 같아요.',
    answer: {
      body: '편두통에 약물 과용 두통이 겹쳤을 가능성이 있어요. 아픈 날과 먹은 약을 적어서 신경과에 가져가시면 예방 치료를 상의할 수 있어요.\n\n벼락 치듯 갑자기 시작된 심한 두통이나 한쪽 마비, 말이 어눌해지는 증상이 있으면 기다리지 말고 119에 전화하세요.',
      helpfulCount: 5,
      evidence: {
        diseaseSlug: 'migraine',
        text: '진통제를 자주 먹으면 그 자체로 두통이 생길 수 있어요. 두통 일기는 유발 요인을 찾는 데 도움이 돼요.',
      },
    },
  },
  {
    specialty: 'ophthalmology',
    ageHours: 96,
    ageBand: '20s',
    title: 'A sore lump on my eyelid: can I wear contact lenses?',
    body: 'A small red lump came up on my upper eyelid two days ago. It is tender, but my sight is normal. I usually wear daily lenses.',
    answer: {
      body: 'This sounds like a stye. Wear glasses and skip eye make-up until it heals. Hold a clean, warm cloth on the lid for five to ten minutes, three or four times a day, and do not squeeze it.\n\nSee a doctor if it is no better in a week, and on the same day if the swelling spreads or your sight changes.',
      helpfulCount: 2,
      evidence: {
        diseaseSlug: 'stye',
        text: 'Most styes clear by themselves in a week or two. Warm compresses are the usual home care.',
      },
    },
  },
  {
    specialty: 'otolaryngology',
    ageHours: 120,
    ageBand: '20s',
    sex: 'male',
    title: '비염 스프레이를 매일 써도 되나요?',
    body: '약국에서 산 코막힘 스프레이를 3주째 매일 쓰고 있어요. 처음에는 잘 뚫렸는데 이제는 몇 시간만 지나면 더 막혀요.',
    answer: {
      body: '코를 바로 뚫어 주는 혈관수축제 스프레이는 일주일 넘게 쓰면 오히려 코막힘을 일으킬 수 있어요. 사용을 멈추고 제품을 가지고 진료를 받아 보세요. 오래 쓸 수 있는 다른 종류의 스프레이가 있고, 식염수 코 세척도 도움이 돼요.',
      helpfulCount: 4,
      evidence: {
        diseaseSlug: 'allergic-rhinitis',
        text: '코막힘 완화 스프레이를 일주일 넘게 쓰면 코막힘이 더 심해질 수 있어요.',
      },
    },
  },
  {
    specialty: 'dentistry',
    ageHours: 150,
    ageBand: '40s',
    title: '양치할 때마다 잇몸에서 피가 나요',
    body: '몇 달째 칫솔에 피가 묻어 나와요. 아프지는 않고, 스케일링은 3년 전에 받은 게 마지막이에요. 피가 나는 곳은 닦지 말아야 하나요?',
    answer: {
      body: '치태와 치석 때문에 잇몸에 염증이 생긴 경우가 가장 흔해요. 피가 나는 곳도 부드러운 칫솔로 계속 닦고 치실을 써 주세요. 치석은 양치로 없어지지 않으니 검진과 스케일링을 받으세요. 멍이 잘 들거나 피를 묽게 하는 약을 드신다면 꼭 알려 주세요.',
      helpfulCount: 2,
    },
  },
  {
    specialty: 'psychiatry',
    ageHours: 190,
    anonymous: false,
    ageBand: '30s',
    title: 'I have not slept well for three months',
    body: 'It takes me two hours to fall asleep, so I catch up at weekends and drink three coffees a day. I am tired and irritable at work.',
    answer: {
      body: 'Three months is long enough to ask for help, and insomnia responds well to treatment. Get up at the same time every day, weekends too, and keep coffee to the morning.\n\nA doctor can look for causes such as anxiety or low mood and offer cognitive behavioural therapy for insomnia. Please do not drive when you are sleepy.',
      helpfulCount: 3,
      evidence: {
        diseaseSlug: 'insomnia',
        text: 'Insomnia counts as chronic from three months. Regular sleeping and waking times, and less caffeine, often help.',
      },
    },
  },
  {
    specialty: 'urology',
    ageHours: 240,
    ageBand: '20s',
    sex: 'female',
    title: '방광염 증상이 없어졌는데 항생제를 끊어도 되나요?',
    body: '닷새 치를 처방받아 이틀 먹었더니 소변 볼 때 따가운 증상이 없어졌어요. 남은 약은 다음에 아플 때 먹어도 될까요?',
    answer: {
      body: '증상이 나아져도 처방받은 대로 끝까지 드세요. 남겨 두었다가 다음에 드시는 것도 권하지 않아요. 부작용 때문에 힘들다면 처방한 병원과 상의해 주세요. 열이나 오한, 옆구리 통증이 생기면 신장 감염일 수 있으니 그날 바로 진료를 받으세요.',
      helpfulCount: 1,
    },
    report: {
      reason: 'misinformation',
      detail: '다른 병원에서는 사흘만 먹으면 된다고 했어요. 확인 부탁드려요.',
    },
  },
  {
    specialty: 'obstetrics-gynaecology',
    ageHours: 300,
    ageBand: '30s',
    sex: 'female',
    title: 'When should I start folic acid before pregnancy?',
    body: 'We plan to start trying for a baby in a few months. I am healthy and take no medicines. Is it too early to begin a supplement?',
    answer: {
      body: 'Now is a good time. The usual advice is 400 micrograms a day, from before you conceive until the twelfth week of pregnancy. Some people need a higher prescribed dose, for example with diabetes or epilepsy medicines, so a pre-pregnancy visit is worthwhile.',
      helpfulCount: 2,
    },
  },
  {
    specialty: 'internal-medicine',
    ageHours: 400,
    isByTestMember: true,
    ageBand: '50s',
    sex: 'female',
    authorAction: 'close',
    title: '밤에 누우면 신물이 올라와요',
    body: '퇴근이 늦어 밤 열 시에 저녁을 먹고 바로 자요. 2주 전부터 누우면 신물이 올라오고 아침에 목이 쉬어 있어요.',
    answer: {
      body: '위산 역류일 가능성이 높아요. 잠들기 서너 시간 전에는 식사를 마치고, 침대 머리 쪽을 10~20cm 높여 보세요. 증상이 새로 생겼고 계속된다면 진료를 받아 위내시경이 필요한지 상의하세요.\n\n삼키기 어렵거나 체중이 줄면 미루지 마시고, 검은 변을 보거나 가슴이 조이듯 아프면 바로 응급실로 가세요.',
      helpfulCount: 6,
      evidence: {
        diseaseSlug: 'acid-reflux',
        text: '자기 전 3~4시간 금식하고 침대 머리 쪽을 높이면 밤중 역류를 줄이는 데 도움이 돼요.',
      },
    },
  },
  {
    specialty: 'orthopaedics',
    ageHours: 820,
    ageBand: '20s',
    sex: 'male',
    title: 'Ice or heat for a sprained ankle?',
    body: 'I rolled my ankle playing football this evening. The outside is swollen, but I can walk on it with a limp.',
    answer: {
      body: 'Use ice for the first two days: wrapped in a cloth, up to 20 minutes at a time, with the ankle raised. Avoid heat, saunas and massage for now.\n\nHave it examined if you cannot take four steps, the bone itself is tender, the foot feels numb, or it is not improving after a few days.',
      helpfulCount: 8,
      evidence: {
        diseaseSlug: 'sprained-ankle',
        text: 'Rest, ice, compression and elevation are the usual early care. Severe symptoms need checking for a fracture.',
      },
    },
  },
  {
    specialty: 'family-medicine',
    ageHours: 1000,
    ageBand: '50s',
    sex: 'male',
    title: '집에서는 혈압이 120/80인데 병원에서만 높아요',
    body: '건강검진에서 145/92가 나왔어요. 집에서 재면 늘 120/80 정도예요. 고혈압 약을 먹어야 하는 건가요?',
    answer: {
      body: '진료실에서만 혈압이 오르는 경우가 드물지 않아요. 한 번의 수치로 약을 정하지는 않으니, 일주일 동안 아침저녁으로 5분 쉰 뒤 위팔 혈압계로 두 번씩 재서 기록을 가져오세요. 필요하면 24시간 혈압 검사로 확인할 수 있어요.',
      helpfulCount: 3,
    },
  },
];
