import { quizStaffEndpoints } from '@salpim/contract/quiz-staff';
import { dateSchema } from '@salpim/contract/schemas';
import { addDaysToDate, getWeekday } from '@salpim/domain/korea-time';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { QueryView } from '../../components/ui/QueryView';
import { useFormatters } from '../../lib/format';
import { useApiQuery } from '../../lib/queries';
import { useTextParam } from '../../lib/search-params';
import { CalendarDay } from './CalendarDay';

const DAYS_PER_WEEK = 7;
const DAY_COUNT = 5 * DAYS_PER_WEEK;

export function QuizCalendar({ today }: { today: string }) {
  const { t } = useTranslation('quiz');
  const { formatDate, formatWeekday } = useFormatters();
  const [fromParam, setFromParam] = useTextParam('from');
  const anchorDate = dateSchema.safeParse(fromParam).data ?? today;
  const from = addDaysToDate(anchorDate, -getWeekday(anchorDate));
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addDaysToDate(from, index));
  const query = useApiQuery(quizStaffEndpoints.getCalendar, {
    query: { from, dayCount: DAY_COUNT },
  });

  return (
    <Card
      title={`${formatDate(from)} – ${formatDate(addDaysToDate(from, DAY_COUNT - 1))}`}
      actions={
        <div className="flex items-center gap-1">
          <IconButton
            icon={ChevronLeft}
            label={t('calendar.earlier')}
            onClick={() => setFromParam(addDaysToDate(from, -DAY_COUNT))}
          />
          <Button variant="secondary" size="small" onClick={() => setFromParam(undefined)}>
            {t('calendar.today')}
          </Button>
          <IconButton
            icon={ChevronRight}
            label={t('calendar.later')}
            onClick={() => setFromParam(addDaysToDate(from, DAY_COUNT))}
          />
        </div>
      }
    >
      <div
        aria-hidden
        className="-mb-2 grid grid-cols-7 gap-1.5 text-xs font-semibold text-subtle max-md:hidden"
      >
        {dates.slice(0, DAYS_PER_WEEK).map((date) => (
          <span key={date} className="px-2">
            {formatWeekday(date)}
          </span>
        ))}
      </div>
      <QueryView query={query}>
        {({ items }) => (
          <ol aria-label={t('views.calendar')} className="grid gap-1.5 md:grid-cols-7">
            {dates.map((date) => (
              <CalendarDay
                key={date}
                date={date}
                today={today}
                item={items.find((item) => item.date === date)}
              />
            ))}
          </ol>
        )}
      </QueryView>
    </Card>
  );
}
