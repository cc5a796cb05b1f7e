'use client';

import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/ui/PageHeader';
import { useHasAccess } from '../../store/session';
import { QuestionActivity } from './QuestionActivity';
import { QueueCards } from './QueueCards';
import { SetupChecklist } from './SetupChecklist';

export function OverviewPage() {
  const { t } = useTranslation('shell');
  const isOperator = useHasAccess('operator');
  return (
    <>
      <PageHeader title={t('pages.overview')} />
      <QueueCards />
      <div className={`grid items-start gap-5 ${isOperator ? 'xl:grid-cols-[4fr_5fr]' : ''}`}>
        <SetupChecklist />
        {isOperator && <QuestionActivity />}
      </div>
    </>
  );
}
