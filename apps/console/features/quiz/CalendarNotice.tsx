import { quizStaffEndpoints } from '@salpim/contract/quiz-staff';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { ActionButton } from '../../components/ui/ActionButton';
import { ButtonLink } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { callApi } from '../../lib/api';
import { useApiQuery } from '../../lib/queries';
import { PublishButton } from '../content/PublishButton';

const PLANNED_DAY_COUNT = 90;

/** Counts the coming days without a quiz, and offers the next step towards filling them. */
export function CalendarNotice({ today }: { today: string }) {
  const { t } = useTranslation('quiz');
  const range = { from: today, dayCount: PLANNED_DAY_COUNT };
  const limit = PLANNED_DAY_COUNT;
  const { getCalendar, list, fillCalendar } = quizStaffEndpoints;
  const datedItems = useApiQuery(getCalendar, { query: range }).data?.items;
  const drafts = useApiQuery(list, { query: { status: 'draft', limit } }).data?.items;
  const undatedItems = useApiQuery(list, { query: { status: 'published', isDated: false, limit } })
    .data?.items;
  if (!datedItems || !drafts || !undatedItems) return null;

  const gapCount =
    PLANNED_DAY_COUNT - datedItems.filter(({ status }) => status === 'published').length;
  const fillableCount = Math.min(undatedItems.length, PLANNED_DAY_COUNT - datedItems.length);
  const summary = t('gaps.summary', { count: gapCount, dayCount: PLANNED_DAY_COUNT });

  async function fillEmptyDays() {
    const { filledDayCount } = await callApi(fillCalendar, { body: range });
    toast.success(t('gaps.filled', { count: filledDayCount }));
  }

  if (gapCount === 0)
    return <Notice tone="mint">{t('gaps.none', { dayCount: PLANNED_DAY_COUNT })}</Notice>;
  if (fillableCount > 0) {
    const action = (
      <ActionButton
        variant="primary"
        label={t('gaps.fill', { count: fillableCount })}
        submit={fillEmptyDays}
      />
    );
    return <Notice tone="amber" actions={action}>{`${summary}\n${t('gaps.fillHint')}`}</Notice>;
  }
  if (drafts.length > 0) {
    const actions = (
      <>
        <ButtonLink variant="secondary" size="small" href="/quiz/?view=items&status=draft">
          {t('gaps.readDrafts')}
        </ButtonLink>
        <PublishButton
          kind="quiz"
          label={t('gaps.publish', { count: drafts.length })}
          items={drafts}
        />
      </>
    );
    return <Notice tone="amber" actions={actions}>{`${summary}\n${t('gaps.publishHint')}`}</Notice>;
  }
  return <Notice>{`${summary} ${t('gaps.writeHint')}`}</Notice>;
}
