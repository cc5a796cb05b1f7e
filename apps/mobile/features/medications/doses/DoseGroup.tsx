import type { IsoDate } from '@salpim/domain/korea-time';
import { isLogged, isTaken, type Dose } from '@salpim/domain/medications/scheduler';
import { useState } from 'react';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Column, Row } from '../../../components/ui/Layout';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Text } from '../../../components/ui/Text';
import { MIN_TOUCH_SIZE } from '../../../lib/tokens';
import { STATUS_APPEARANCE } from '../appearance';
import { useMedicationText } from '../use-medication-text';
import { ActionRow } from './ActionRow';
import { takeWithToast } from './dose-feedback';
import { DoseButton } from './DoseButton';
import { DoseRow } from './DoseRow';

const MIN_COLLAPSED_DOSE_COUNT = 3;

interface DoseGroupProps {
  /** The doses of one minute. */
  doses: [Dose, ...Dose[]];
  today: IsoDate;
  showsDay?: boolean;
}

export function DoseGroup({ doses, today, showsDay }: DoseGroupProps) {
  const { t, formatTime, describeDoseTime } = useMedicationText();
  const [firstDose] = doses;
  const timeText = showsDay ? describeDoseTime(firstDose, today) : formatTime(firstDose.time);
  const canLog = firstDose.date <= today;
  const unloggedDoses = doses.filter((dose) => !isLogged(dose));
  const unloggedStatus = unloggedDoses[0]?.status;
  // A group that was finished before the screen opened is folded, so that the next one is in view.
  const [isCollapsed, setIsCollapsed] = useState(
    !unloggedStatus && doses.length >= MIN_COLLAPSED_DOSE_COUNT,
  );

  if (isCollapsed && !unloggedStatus) {
    const takenCount = doses.filter(isTaken).length;
    return (
      <Card>
        <ActionRow
          tile={
            <IconTile
              {...STATUS_APPEARANCE[takenCount === doses.length ? 'taken' : 'skipped']}
              size={40}
            />
          }
          actions={
            <DoseButton
              action="show"
              subject={timeText}
              variant="outline"
              onPress={() => setIsCollapsed(false)}
            />
          }
        >
          <Text variant="heading" role="heading">
            {timeText}
          </Text>
          <Text color="textMuted">
            {t('dose.progress', { taken: takenCount, total: doses.length })}
          </Text>
        </ActionRow>
      </Card>
    );
  }

  return (
    <Column gap="sm">
      <Row justify="space-between" wrap style={{ minHeight: MIN_TOUCH_SIZE }}>
        <Text variant="title" role="heading">
          {timeText}
        </Text>
        {canLog && unloggedDoses.length > 1 && (
          <DoseButton
            action={unloggedStatus === 'missed' ? 'takeAllLate' : 'takeAll'}
            subject={timeText}
            icon="checkmark-done"
            variant={unloggedStatus === 'due' ? 'primary' : 'outline'}
            onPress={() => takeWithToast(unloggedDoses)}
          />
        )}
      </Row>
      <RowGroup>
        {doses.map((dose) => (
          <DoseRow key={dose.medicationId} dose={dose} canLog={canLog} />
        ))}
      </RowGroup>
    </Column>
  );
}
