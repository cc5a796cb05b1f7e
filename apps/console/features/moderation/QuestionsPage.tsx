'use client';

import { questionStaffEndpoints, type ModeratedQuestion } from '@salpim/contract/questions-staff';
import { ACTIVE_STATUSES, QUESTION_STATUSES } from '@salpim/domain/question';
import { SPECIALTIES } from '@salpim/domain/specialties';
import { ArrowLeftRight, MessagesSquare } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../../components/table/SearchInput';
import { ServerTable } from '../../components/table/ServerTable';
import { SpecialtyFilter } from '../../components/table/SpecialtyFilter';
import { CellText, type Column } from '../../components/table/Table';
import { ActionButton } from '../../components/ui/ActionButton';
import { Button, IconButton } from '../../components/ui/Button';
import { Checkbox } from '../../components/ui/Checkbox';
import { PageHeader } from '../../components/ui/PageHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { callApi } from '../../lib/api';
import { useFormatters } from '../../lib/format';
import { createOptions } from '../../lib/options';
import { useRowSelection } from '../../lib/row-selection';
import { useEnumParam, useFlagParam, useTextParam } from '../../lib/search-params';
import { useServerList } from '../../lib/server-list';
import { BulkApproval } from './BulkApproval';
import { RejectionDialog, SpecialtyDialog } from './dialogs';
import { QuestionText } from './QuestionText';

function useColumns(): Column<ModeratedQuestion>[] {
  const { t } = useTranslation(['moderation', 'common']);
  const { formatSpecialty, formatTimeAgo } = useFormatters();
  return [
    { header: t('question'), renderCell: (question) => <QuestionText question={question} /> },
    {
      header: t('common:specialty'),
      className: 'md:w-40',
      renderCell: ({ specialty, createdAt }) => (
        <CellText title={formatSpecialty(specialty)} detail={formatTimeAgo(createdAt)} />
      ),
    },
  ];
}

export function QuestionsPage() {
  const { t } = useTranslation(['moderation', 'shell', 'common']);
  const [q, setSearchText] = useTextParam('q');
  const [status = 'pending', setStatus] = useEnumParam('status', QUESTION_STATUSES);
  const [specialty, setSpecialty] = useEnumParam('specialty', SPECIALTIES);
  const [flagged, setFlagged] = useFlagParam('flagged');
  const [questionToReject, setQuestionToReject] = useState<ModeratedQuestion>();
  const [questionToMove, setQuestionToMove] = useState<ModeratedQuestion>();

  const list = useServerList(questionStaffEndpoints.list, {
    query: { q, status, specialty, flagged },
  });
  // An urgent question must be read, so it is never approved in bulk.
  const cleanIds = list.items
    .filter(
      (question) => question.status === 'pending' && !question.isFlagged && !question.isUrgent,
    )
    .map(({ id }) => id);
  const selection = useRowSelection(cleanIds);

  const renderSelection = ({ id, title }: ModeratedQuestion) => (
    <Checkbox
      label={t('select', { title })}
      isLabelHidden
      disabled={!cleanIds.includes(id)}
      checked={selection.selectedIds.includes(id)}
      onChange={(isSelected) => selection.setSelected(id, isSelected)}
    />
  );

  const renderActions = (question: ModeratedQuestion) => (
    <>
      {question.status === 'pending' && (
        <>
          <ActionButton
            label={t('approve')}
            submit={() => callApi(questionStaffEndpoints.approve, { params: { id: question.id } })}
            successMessage={t('approved')}
          />
          <Button variant="dangerGhost" size="small" onClick={() => setQuestionToReject(question)}>
            {t('reject')}
          </Button>
        </>
      )}
      {ACTIVE_STATUSES.includes(question.status) && (
        <IconButton
          icon={ArrowLeftRight}
          label={t('changeSpecialty')}
          onClick={() => setQuestionToMove(question)}
        />
      )}
    </>
  );

  return (
    <>
      <PageHeader title={t('shell:pages.questions')} description={t('description')}>
        <SearchInput label={t('search')} value={q} onChange={setSearchText} />
      </PageHeader>
      <ServerTable
        label={t('shell:pages.questions')}
        list={list}
        columns={useColumns()}
        getKey={({ id }) => id}
        renderSelection={cleanIds.length > 0 ? renderSelection : undefined}
        renderActions={renderActions}
        isFiltered={Boolean(q ?? specialty ?? flagged)}
        empty={
          status === 'pending'
            ? { icon: MessagesSquare, title: t('emptyPending'), message: t('emptyPendingHint') }
            : { icon: MessagesSquare, title: t('empty') }
        }
        toolbar={
          <>
            <SegmentedControl
              label={t('common:status')}
              options={createOptions(QUESTION_STATUSES, (value) => t(`statuses.${value}`))}
              value={status}
              onChange={setStatus}
            />
            <SpecialtyFilter value={specialty} onChange={setSpecialty} />
            <Checkbox label={t('flaggedOnly')} checked={flagged === true} onChange={setFlagged} />
            {cleanIds.length > 0 && <BulkApproval selection={selection} />}
          </>
        }
      />
      {questionToReject && (
        <RejectionDialog
          question={questionToReject}
          onClose={() => setQuestionToReject(undefined)}
        />
      )}
      {questionToMove && (
        <SpecialtyDialog question={questionToMove} onClose={() => setQuestionToMove(undefined)} />
      )}
    </>
  );
}
