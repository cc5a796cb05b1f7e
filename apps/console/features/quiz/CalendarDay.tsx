import type { QuizItem } from '@salpim/contract/quiz-staff';
import { resolveTranslation } from '@salpim/domain/translations';
import { Plus } from 'lucide-react';
import Link from 'next/link';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { useFormatters } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { getEditorPath } from '../content/kinds';
import { getQuizTranslations } from './quiz-values';

const CELL_CLASSES =
  'flex h-full min-h-11 gap-x-3 gap-y-1 rounded-xl border p-2 max-md:items-center md:min-h-22 md:flex-col md:text-xs';

interface CalendarDayProps {
  date: string;
  today: string;
  item: QuizItem | undefined;
}

export function CalendarDay({ date, today, item }: CalendarDayProps) {
  const { t } = useTranslation(['quiz', 'content']);
  const language = useLanguage();
  const { formatMonthDay } = useFormatters();
  const isPast = date < today;
  const isGap = !isPast && item?.status !== 'published';
  const heading = (
    <span className="flex shrink-0 flex-wrap items-center gap-1 font-semibold max-md:w-16 md:min-h-5">
      <time dateTime={date}>{formatMonthDay(date)}</time>
      {date === today && <Badge tone="brand">{t('calendar.today')}</Badge>}
      {item?.status === 'draft' && <Badge>{t('content:statuses.draft')}</Badge>}
    </span>
  );

  if (isPast && !item) {
    return (
      <li className={`${CELL_CLASSES} border-transparent bg-canvas text-subtle max-md:hidden`}>
        {heading}
      </li>
    );
  }
  return (
    <li className="min-w-0">
      <Link
        href={item ? getEditorPath('quiz', item.id) : `${getEditorPath('quiz')}?date=${date}`}
        prefetch={false}
        data-gap={isGap}
        data-past={isPast}
        className={`${CELL_CLASSES} hover:shadow-card hover:ring-1 hover:ring-brand active:opacity-85 data-[gap=true]:border-dashed data-[gap=true]:border-amber/50 data-[gap=true]:bg-amber-tint/40 data-[past=true]:bg-canvas`}
      >
        {heading}
        {item ? (
          <span className="line-clamp-3 wrap-anywhere text-muted">
            {resolveTranslation(getQuizTranslations(item), language).question}
          </span>
        ) : (
          <span className="flex items-center gap-1 font-medium text-amber">
            <Plus className="size-3.5" />
            {t('calendar.noQuiz')}
          </span>
        )}
      </Link>
    </li>
  );
}
