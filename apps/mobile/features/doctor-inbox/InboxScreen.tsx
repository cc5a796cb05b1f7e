import type { InboxQuery, QuestionSummary } from '@salpim/contract/questions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { Row } from '../../components/ui/Layout';
import { PagedList } from '../../components/ui/PagedList';
import { FixedScreen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SPACING } from '../../lib/tokens';
import { joinLabels } from '../questions/labels';
import { ListedAnswerCard } from '../questions/ListedAnswerCard';
import { openAnswerEditor } from '../questions/navigation';
import { QuestionCard } from '../questions/QuestionCard';
import { DoctorGate } from './DoctorGate';
import { useInbox, useMyAnswers } from './queries';

const TABS = ['open', 'answered', 'mine'] as const;

function InboxCard({ question }: { question: QuestionSummary }) {
  const { t } = useTranslation('doctor');
  const urgentLabel = question.isUrgent ? t('inbox.urgent') : null;
  const overdueLabel = question.isOverdue ? t('inbox.overdue') : null;
  const badges = (
    <Row gap="xs" wrap style={styles.badges}>
      {urgentLabel && <Badge tone="rose" icon="warning" label={urgentLabel} />}
      {overdueLabel && <Badge tone="amber" icon="alarm" label={overdueLabel} />}
    </Row>
  );
  return (
    <QuestionCard
      question={question}
      status={{ label: joinLabels([urgentLabel, overdueLabel]), badges }}
      onPress={() => openAnswerEditor(question.id)}
    />
  );
}

function InboxList({ status }: { status: InboxQuery['status'] }) {
  const { t } = useTranslation('doctor');
  return (
    <PagedList
      query={useInbox(status)}
      renderItem={(question) => <InboxCard question={question} />}
      empty={{
        icon: 'checkmark-done',
        tone: 'mint',
        title: t(`inbox.empty.${status}.title`),
        message: t(`inbox.empty.${status}.message`),
      }}
    />
  );
}

function MyAnswerList() {
  const { t } = useTranslation('doctor');
  return (
    <PagedList
      query={useMyAnswers()}
      renderItem={(answer) => <ListedAnswerCard answer={answer} />}
      empty={{
        icon: 'create',
        title: t('inbox.empty.mine.title'),
        message: t('inbox.empty.mine.message'),
      }}
    />
  );
}

export function InboxScreen() {
  const { t } = useTranslation('doctor');
  const [tab, setTab] = useState<(typeof TABS)[number]>('open');
  return (
    <DoctorGate title={t('inbox.title')}>
      <FixedScreen title={t('inbox.title')}>
        <View style={styles.tabs}>
          <SegmentedControl
            options={TABS.map((value) => ({ value, label: t(`inbox.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </View>
        {tab === 'mine' ? <MyAnswerList /> : <InboxList key={tab} status={tab} />}
      </FixedScreen>
    </DoctorGate>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  badges: { flexShrink: 1 },
});
