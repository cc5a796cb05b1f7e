import type { Translation } from './translation';

const en = {
  title: 'Rewards',
  balance: 'My points',
  points: '{{points}} P',
  tabs: { gifts: 'Gifts', orders: 'My orders', history: 'History' },
  earn: { quiz: 'Daily quiz +{{points}}', streak: '7-day dose streak +{{points}}' },
  guest: {
    title: 'Good habits earn gifts',
    message:
      'Sign in to collect points from the daily quiz and from taking your medicines on time.',
  },
  gifts: {
    redeem: 'Redeem',
    redeemGift: 'Redeem {{name}}',
    outOfStock: 'Out of stock',
    stockLeft: '{{stock}} left',
    shortfall: '{{points}} P to go',
    confirmTitle: 'Redeem {{name}}?',
    confirmMessage:
      'This uses {{cost}} points and leaves {{remaining}}. Your voucher appears in My orders once it is sent.',
    ordered: 'Ordered. We will tell you when it is sent.',
    emptyTitle: 'No gifts right now',
    emptyMessage: 'Your points keep until new gifts arrive.',
  },
  orders: {
    status: { requested: 'Preparing', sent: 'Sent', cancelled: 'Cancelled' },
    voucher: 'Your voucher',
    refunded: '{{points}} points were refunded.',
    cancel: 'Cancel order',
    keep: 'Keep order',
    confirmTitle: 'Cancel this order?',
    confirmMessage: '{{points}} points go back to your balance.',
    emptyTitle: 'No orders yet',
    emptyMessage: 'Gifts that you redeem appear here with their vouchers.',
    emptyAction: 'Browse gifts',
  },
  history: {
    reason: {
      quiz_correct: 'Correct quiz answer',
      dose_streak: 'Seven-day dose streak',
      redeem: 'Gift redeemed',
      refund: 'Order refunded',
      admin: 'Adjusted by Salpim',
    },
    emptyTitle: 'No points yet',
    emptyMessage: "Today's quiz is the quickest way to start.",
    emptyAction: 'Take the quiz',
  },
};

const ko: Translation<typeof en> = {
  title: '포인트와 선물',
  balance: '내 포인트',
  points: '{{points}} P',
  tabs: { gifts: '선물', orders: '내 선물함', history: '내역' },
  earn: { quiz: '오늘의 퀴즈 +{{points}}', streak: '7일 연속 복용 +{{points}}' },
  guest: {
    title: '좋은 습관이 선물이 돼요',
    message: '로그인하면 퀴즈를 풀고 약을 제때 챙길 때마다 포인트가 쌓여요.',
  },
  gifts: {
    redeem: '교환',
    redeemGift: '{{name}} 교환',
    outOfStock: '품절',
    stockLeft: '{{stock}}개 남음',
    shortfall: '{{points}} P 더 모으면 돼요',
    confirmTitle: '{{name}}, 교환할까요?',
    confirmMessage:
      '{{cost}}포인트를 쓰고 {{remaining}}포인트가 남아요. 교환권은 발송되면 내 선물함에서 볼 수 있어요.',
    ordered: '신청했어요. 발송되면 알려 드릴게요.',
    emptyTitle: '지금은 선물이 없어요',
    emptyMessage: '새 선물이 들어올 때까지 포인트는 그대로 있어요.',
  },
  orders: {
    status: { requested: '준비 중', sent: '발송 완료', cancelled: '취소됨' },
    voucher: '교환권',
    refunded: '{{points}}포인트를 돌려 드렸어요.',
    cancel: '신청 취소',
    keep: '그대로 두기',
    confirmTitle: '신청을 취소할까요?',
    confirmMessage: '{{points}}포인트를 바로 돌려 드려요.',
    emptyTitle: '아직 교환한 선물이 없어요',
    emptyMessage: '교환한 선물과 교환권이 여기에 모여요.',
    emptyAction: '선물 둘러보기',
  },
  history: {
    reason: {
      quiz_correct: '퀴즈 정답',
      dose_streak: '7일 연속 복용',
      redeem: '선물 교환',
      refund: '교환 취소 환급',
      admin: '운영자 조정',
    },
    emptyTitle: '아직 포인트가 없어요',
    emptyMessage: '오늘의 퀴즈로 가볍게 시작해 보세요.',
    emptyAction: '퀴즈 풀기',
  },
};

export const rewards = { en, ko };
