import { HOUR_MS } from '@salpim/domain/korea-time';
import { parseAsUtc } from '@salpim/domain/medications/local-time';
import { listNextDoses } from '@salpim/domain/medications/scheduler';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { KIND_APPEARANCE } from './appearance';
import { useMedications } from './data/store';
import { takeWithToast } from './doses/dose-feedback';
import { DoseButton } from './doses/DoseButton';
import { MedicationsLoader } from './MedicationsLoader';
import { useMedicationText } from './use-medication-text';

// The card moves on after a check-off, so a double tap must not take the doses of a later hour.
const CHECK_OFF_LEAD_MS = HOUR_MS;

function NoNextDoseCard({ hasMedications }: { hasMedications: boolean }) {
  const { t } = useTranslation('medications');
  return (
    <MedicationsLoader>
      <RowGroup>
        <ListRow
          {...KIND_APPEARANCE.medicine}
          title={t(hasMedications ? 'home.none' : 'empty.title')}
          subtitle={t(hasMedications ? 'home.open' : 'settings.title')}
          onPress={() => router.push('/medications')}
        />
      </RowGroup>
    </MedicationsLoader>
  );
}

export function NextDosesCard() {
  const { t, describeDoseTime } = useMedicationText();
  const { medications, context } = useMedications();
  const doses = listNextDoses(medications, context);
  const [firstDose] = doses;
  if (!firstDose) return <NoNextDoseCard hasMedications={medications.length > 0} />;

  const eyebrow = t(firstDose.status === 'due' ? 'statuses.due' : 'home.title');
  const timeText = describeDoseTime(firstDose, context.clock.today);
  const names = doses.map(({ medication }) => medication.name).join(', ');
  const canCheckOff =
    firstDose.date <= context.clock.today &&
    parseAsUtc(firstDose.scheduledAt) - parseAsUtc(context.clock.now) <= CHECK_OFF_LEAD_MS;
  return (
    <Card>
      <Touchable
        label={[eyebrow, timeText, names].join(', ')}
        onPress={() => router.push('/medications')}
      >
        <Row gap="md">
          <IconTile {...KIND_APPEARANCE.medicine} size={48} />
          <Column gap="none" grow>
            <Text variant="caption" color="amber">
              {eyebrow}
            </Text>
            <Text variant="subheading">{timeText}</Text>
            <Text color="textMuted">{names}</Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="textSubtle" />
        </Row>
      </Touchable>
      {canCheckOff && (
        <DoseButton
          action={doses.length > 1 ? 'takeAll' : 'take'}
          subject={names}
          icon="checkmark"
          onPress={() => takeWithToast(doses)}
        />
      )}
    </Card>
  );
}
