import type { IsoDate } from '@salpim/domain/korea-time';
import { getMedicationState, getSchedule } from '@salpim/domain/medications/medication';
import { router } from 'expo-router';
import { memo } from 'react';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Column } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { KIND_APPEARANCE } from '../appearance';
import { ActionRow } from '../doses/ActionRow';
import { DoseButton } from '../doses/DoseButton';
import { joinParts, useMedicationText } from '../use-medication-text';
import { GuideLinks } from './GuideLinks';
import type { ListedMedication } from './MedicineNotices';

export const MedicineCard = memo(function MedicineCard({
  medication,
  forecast,
  today,
}: ListedMedication & { today: IsoDate }) {
  const { t, describeTimes, describePeriod } = useMedicationText();
  const { id, name, kind, memo, product } = medication;
  const schedule = getSchedule(medication);
  const state = getMedicationState(medication, today);
  const { icon, tone } = KIND_APPEARANCE[kind];
  const remainingText = forecast && t('supply.remaining', { units: forecast.remainingUnits });
  return (
    <Card>
      <ActionRow
        tile={<IconTile icon={icon} tone={state === 'active' ? tone : 'neutral'} size={40} />}
        actions={
          <DoseButton
            action="edit"
            subject={name}
            variant="outline"
            onPress={() => router.push(`/medications/${id}`)}
          />
        }
      >
        <Text variant="subheading">{name}</Text>
        <Text color="textMuted">
          {joinParts([schedule.doseText || t(`kinds.${kind}`), remainingText])}
        </Text>
      </ActionRow>
      <Column gap="xs">
        {state !== 'active' && <Badge label={t(`states.${state}`)} />}
        <Text>{describeTimes(schedule)}</Text>
        {(schedule.endDate !== null || schedule.startDate > today) && (
          <Text color="textMuted">{describePeriod(schedule)}</Text>
        )}
        {!!memo && <Text color="textMuted">{memo}</Text>}
      </Column>
      <GuideLinks name={name} product={product} />
    </Card>
  );
});
