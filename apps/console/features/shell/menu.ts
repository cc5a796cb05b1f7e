import type { Access } from '@salpim/contract/access';
import type { QueueCounts } from '@salpim/contract/overview-staff';
import {
  BookOpen,
  BookOpenCheck,
  CalendarDays,
  DatabaseZap,
  Flag,
  Gift,
  Hospital,
  Inbox,
  LayoutDashboard,
  Lightbulb,
  MessagesSquare,
  Newspaper,
  PackageCheck,
  ScrollText,
  Stethoscope,
  Users,
  UserX,
  Video,
  type LucideIcon,
} from 'lucide-react';
import type { shell } from '../../locales/shell';

export interface MenuItem {
  /** The page's locale key and, except for the overview, its path. */
  name: keyof typeof shell.en.pages;
  icon: LucideIcon;
  access: Access;
  queue?: keyof QueueCounts;
}

interface MenuGroup {
  name?: keyof typeof shell.en.groups;
  items: MenuItem[];
}

export const MENU_GROUPS: MenuGroup[] = [
  { items: [{ name: 'overview', icon: LayoutDashboard, access: 'editor' }] },
  {
    name: 'queues',
    items: [
      { name: 'inbox', icon: Inbox, access: 'doctor', queue: 'inboxQuestions' },
      { name: 'questions', icon: MessagesSquare, access: 'operator', queue: 'pendingQuestions' },
      { name: 'evidence', icon: BookOpenCheck, access: 'editor', queue: 'answersWithoutEvidence' },
      { name: 'doctors', icon: Stethoscope, access: 'operator', queue: 'pendingDoctors' },
      { name: 'reports', icon: Flag, access: 'operator', queue: 'openReports' },
      { name: 'orders', icon: PackageCheck, access: 'operator', queue: 'requestedOrders' },
      { name: 'deletions', icon: UserX, access: 'operator', queue: 'deletionRequests' },
    ],
  },
  {
    name: 'content',
    items: [
      { name: 'articles', icon: Newspaper, access: 'editor' },
      { name: 'encyclopedia', icon: BookOpen, access: 'editor' },
      { name: 'quiz', icon: Lightbulb, access: 'editor' },
      { name: 'videos', icon: Video, access: 'operator' },
      { name: 'gifts', icon: Gift, access: 'operator' },
    ],
  },
  {
    name: 'service',
    items: [
      { name: 'people', icon: Users, access: 'operator' },
      { name: 'places', icon: Hospital, access: 'operator' },
      { name: 'imports', icon: DatabaseZap, access: 'operator' },
      { name: 'holidays', icon: CalendarDays, access: 'operator' },
      { name: 'audit', icon: ScrollText, access: 'operator' },
    ],
  },
];

export function getMenuPath({ name }: MenuItem): string {
  return name === 'overview' ? '/' : `/${name}/`;
}

/** Returns the item whose page, or a page below it, is at `pathname`. */
export function findMenuItem(pathname: string): MenuItem | undefined {
  const name = pathname.split('/')[1] || 'overview';
  return MENU_GROUPS.flatMap((group) => group.items).find((item) => item.name === name);
}
