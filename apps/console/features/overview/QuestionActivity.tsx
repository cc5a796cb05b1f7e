import { overviewStaffEndpoints, type WaitingQuestion } from '@salpim/contract/overview-staff';
import Link from 'next/link';
import { useTranslation } from 'react-i18next';
import { CellText } from '../../components/table/Table';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { QueryView } from '../../components/ui/QueryView';
import { useFormatters } from '../../lib/format';
import { useApiQuery } from '../../lib/queries';
import { DailyActivityCard } from './DailyActivityCard';

function WaitingQuestionLink({
  question,
  status,
}: {
  question: WaitingQuestion;
  status: 'pending' | 'open';
}) {
  const { t } = useTranslation('overview');
  const { formatSpecialty, formatTimeAgo } = useFormatters();
  const { title, specialty, createdAt } = question;
  return (
    <Link
      href={{ pathname: '/questions/', query: { status, specialty, q: title } }}
      prefetch={false}
      className="-m-2 flex items-start justify-between gap-3 rounded-xl p-2 hover:bg-canvas"
    >
      <CellText
        title={title}
        detail={`${formatSpecialty(specialty)} · ${formatTimeAgo(createdAt)}`}
      />
      <Badge tone={status === 'pending' ? 'brand' : 'amber'}>{t(`waiting.${status}`)}</Badge>
    </Link>
  );
}

export function QuestionActivity() {
  const { t } = useTranslation('overview');
  const query = useApiQuery(overviewStaffEndpoints.getQuestionActivity, {});
  return (
    <div className="flex min-w-0 flex-col gap-5">
      <QueryView query={query}>
        {({ oldestPending, oldestOpen, days }) => (
          <>
            <Card title={t('waiting.title')}>
              {oldestPending && <WaitingQuestionLink question={oldestPending} status="pending" />}
              {oldestOpen && <WaitingQuestionLink question={oldestOpen} status="open" />}
              {!oldestPending && !oldestOpen && <p className="text-muted">{t('waiting.none')}</p>}
            </Card>
            <DailyActivityCard days={days} />
          </>
        )}
      </QueryView>
    </div>
  );
}
