'use client';

import { getKoreaDate } from '@salpim/domain/korea-time';
import { Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ButtonLink } from '../../components/ui/Button';
import { PageHeader } from '../../components/ui/PageHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { createOptions } from '../../lib/options';
import { useEnumParam } from '../../lib/search-params';
import { getEditorPath } from '../content/kinds';
import { CalendarNotice } from './CalendarNotice';
import { QuizCalendar } from './QuizCalendar';
import { QuizTable } from './QuizTable';

const VIEWS = ['calendar', 'items'] as const;

export function QuizPage() {
  const { t } = useTranslation(['quiz', 'content', 'shell']);
  const [view = 'calendar', setView] = useEnumParam('view', VIEWS);
  const today = getKoreaDate(new Date());

  return (
    <>
      <PageHeader title={t('shell:pages.quiz')} description={t('content:kinds.quiz.description')}>
        <SegmentedControl
          label={t('view')}
          options={createOptions(VIEWS, (value) => t(`views.${value}`))}
          value={view}
          onChange={setView}
        />
        <ButtonLink icon={Plus} href={getEditorPath('quiz')}>
          {t('content:kinds.quiz.create')}
        </ButtonLink>
      </PageHeader>
      {view === 'items' ? (
        <QuizTable />
      ) : (
        <>
          <CalendarNotice today={today} />
          <QuizCalendar today={today} />
        </>
      )}
    </>
  );
}
