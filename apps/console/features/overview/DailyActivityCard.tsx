import type { DailyQuestionStatistics } from '@salpim/contract/questions-staff';
import { HOUR_MS, MINUTE_MS } from '@salpim/domain/korea-time';
import { ChartColumn } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CellText, Table } from '../../components/table/Table';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useFormatters } from '../../lib/format';
import { createOptions } from '../../lib/options';
import { DailyChart } from './DailyChart';

const VIEWS = ['chart', 'table'] as const;

interface DaysProps {
  days: DailyQuestionStatistics[];
}

function toRoundedHours(minutes: number | null): number | null {
  return minutes === null ? null : Number(((minutes * MINUTE_MS) / HOUR_MS).toFixed(1));
}

function ActivityCharts({ days }: DaysProps) {
  const { t } = useTranslation('overview', { keyPrefix: 'activity' });
  return (
    <>
      <DailyChart
        title={t('questions')}
        mark="bar"
        points={days.map((day) => ({ date: day.date, value: day.questionCount }))}
      />
      <DailyChart
        title={t('hoursToAnswer')}
        mark="line"
        points={days.map((day) => ({
          date: day.date,
          value: toRoundedHours(day.medianMinutesToAnswer),
        }))}
      />
    </>
  );
}

function ActivityTable({ days }: DaysProps) {
  const { t } = useTranslation('overview', { keyPrefix: 'activity' });
  const { formatMonthDay, formatNumber, formatDuration } = useFormatters();
  return (
    <Table
      label={t('title')}
      items={days.toReversed()}
      getKey={({ date }) => date}
      columns={[
        { header: t('date'), renderCell: ({ date }) => <CellText title={formatMonthDay(date)} /> },
        { header: t('questions'), renderCell: ({ questionCount }) => formatNumber(questionCount) },
        {
          header: t('timeToAnswer'),
          renderCell: ({ medianMinutesToAnswer: minutes }) =>
            minutes === null ? '–' : formatDuration(minutes * MINUTE_MS),
        },
      ]}
    />
  );
}

export function DailyActivityCard({ days }: DaysProps) {
  const { t } = useTranslation('overview', { keyPrefix: 'activity' });
  const [view, setView] = useState<(typeof VIEWS)[number]>('chart');

  if (days.every((day) => day.questionCount === 0)) {
    return (
      <Card title={t('title')}>
        <EmptyState icon={ChartColumn} title={t('empty')} />
      </Card>
    );
  }
  return (
    <Card
      title={t('title')}
      actions={
        <SegmentedControl
          label={t('view')}
          options={createOptions(VIEWS, (value) => t(`views.${value}`))}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === 'chart' ? <ActivityCharts days={days} /> : <ActivityTable days={days} />}
    </Card>
  );
}
