import {
  BookOpenCheck,
  ClockAlert,
  Flag,
  Hourglass,
  Inbox,
  MessagesSquare,
  PackageCheck,
  Stethoscope,
  UserX,
} from 'lucide-react';
import Link from 'next/link';
import { useTranslation } from 'react-i18next';
import { CARD_CLASSES } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { QueryView } from '../../components/ui/QueryView';
import { useFormatters } from '../../lib/format';
import { useQueueCounts } from '../shell/queries';

const CARDS = [
  { queue: 'inboxQuestions', icon: Inbox, tone: 'brand', href: '/inbox/' },
  { queue: 'pendingQuestions', icon: MessagesSquare, tone: 'brand', href: '/questions/' },
  { queue: 'openQuestions', icon: Hourglass, tone: 'amber', href: '/questions/?status=open' },
  { queue: 'overdueQuestions', icon: ClockAlert, tone: 'rose', href: '/questions/?status=open' },
  { queue: 'answersWithoutEvidence', icon: BookOpenCheck, tone: 'sky', href: '/evidence/' },
  { queue: 'pendingDoctors', icon: Stethoscope, tone: 'brand', href: '/doctors/' },
  { queue: 'openReports', icon: Flag, tone: 'rose', href: '/reports/' },
  { queue: 'requestedOrders', icon: PackageCheck, tone: 'amber', href: '/orders/' },
  { queue: 'deletionRequests', icon: UserX, tone: 'sky', href: '/deletions/' },
] as const;

function QueueCard({ card, count }: { card: (typeof CARDS)[number]; count: number | undefined }) {
  const { t } = useTranslation('overview');
  const { formatQueueCount } = useFormatters();
  if (count === undefined) return null;
  return (
    <Link
      href={card.href}
      className={`${CARD_CLASSES} flex items-start gap-3 p-3.5 transition-colors only:col-span-full hover:border-brand md:items-center`}
    >
      <IconTile icon={card.icon} tone={count > 0 ? card.tone : 'neutral'} />
      <span className="min-w-0">
        <span className="block text-2xl leading-7 font-extrabold tabular-nums">
          {formatQueueCount(count)}
        </span>
        <span className="block text-xs font-medium text-muted">{t(`queues.${card.queue}`)}</span>
      </span>
    </Link>
  );
}

export function QueueCards() {
  return (
    <QueryView query={useQueueCounts()}>
      {(counts) => (
        <div className="grid grid-cols-2 gap-3 md:grid-cols-4">
          {CARDS.map((card) => (
            <QueueCard key={card.queue} card={card} count={counts[card.queue]} />
          ))}
        </div>
      )}
    </QueryView>
  );
}
