import type { Translation } from './translation';

const en = {
  notifications: {
    title: 'Notifications',
    bellWithUnread: 'Notifications, {{unreadCount}} unread',
  },
};

const ko: Translation<typeof en> = {
  notifications: { title: '알림', bellWithUnread: '알림, 읽지 않은 알림 {{unreadCount}}개' },
};

export const account = { en, ko };
