import {
  NOTIFICATION_TITLES,
  type Notification,
  type NotificationKind,
} from '@salpim/contract/notifications';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PressableCard } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { formatTimeAgo } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import type { Tone } from '../../lib/tokens';
import { useMarkRead } from './queries';

interface Presentation {
  icon: IconName;
  tone: Tone;
  getPath: (targetId: string | null) => string;
}

const getQuestionPath = (targetId: string | null) => `/questions/${targetId}`;
const getOrdersPath = () => '/rewards?tab=orders';
const getApplicationPath = () => '/doctor/apply';

const PRESENTATIONS: Record<NotificationKind, Presentation> = {
  question_answered: { icon: 'chatbubble-ellipses', tone: 'brand', getPath: getQuestionPath },
  question_rejected: { icon: 'close-circle', tone: 'rose', getPath: getQuestionPath },
  gift_sent: { icon: 'gift', tone: 'mint', getPath: getOrdersPath },
  gift_cancelled: { icon: 'arrow-undo', tone: 'amber', getPath: getOrdersPath },
  doctor_verified: { icon: 'shield-checkmark', tone: 'mint', getPath: getApplicationPath },
  doctor_refused: { icon: 'shield', tone: 'rose', getPath: getApplicationPath },
  doctor_revoked: { icon: 'shield', tone: 'rose', getPath: getApplicationPath },
};

export function NotificationCard({ notification }: { notification: Notification }) {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const markRead = useMarkRead();
  const { id, kind, targetId, createdAt, isRead } = notification;
  const { icon, tone, getPath } = PRESENTATIONS[kind];
  const title = NOTIFICATION_TITLES[kind][language];
  const timeAgo = formatTimeAgo(createdAt, language);
  const caption = isRead ? timeAgo : `${t('notifications.unread')} · ${timeAgo}`;

  const openTarget = () => {
    if (!isRead) markRead.mutate(id);
    router.push(getPath(targetId));
  };

  return (
    <PressableCard label={`${title}, ${caption}`} onPress={openTarget}>
      <Row gap="md">
        <IconTile icon={icon} tone={isRead ? 'neutral' : tone} />
        <Column gap="none" grow>
          <Text variant={isRead ? 'body' : 'label'}>{title}</Text>
          <Text variant="small" color={isRead ? 'textSubtle' : 'brand'}>
            {caption}
          </Text>
        </Column>
      </Row>
    </PressableCard>
  );
}
