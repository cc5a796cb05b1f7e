import { toLocalDateTime } from '@salpim/domain/medications/local-time';
import { isLogged, type Dose } from '@salpim/domain/medications/scheduler';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Icon } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { phoneTimeZone } from '../../../lib/time-zone';
import { SPACING } from '../../../lib/tokens';
import { KIND_APPEARANCE, STATUS_APPEARANCE } from '../appearance';
import { skipDoses, undoDoses } from '../data/actions';
import { useMedicationText } from '../use-medication-text';
import { ActionRow } from './ActionRow';
import { takeWithHaptics } from './dose-feedback';
import { DoseButton } from './DoseButton';

function DoseActions({ dose, subject }: { dose: Dose; subject: string }) {
  const takeDose = () => takeWithHaptics([dose]);
  // The icon replaces Take, so that a double tap does not land on Undo.
  if (isLogged(dose)) {
    const { icon, tone } = STATUS_APPEARANCE[dose.status];
    return (
      <>
        <DoseButton
          action="undo"
          subject={subject}
          variant="plain"
          onPress={() => undoDoses([dose])}
        />
        <View style={styles.statusIcon}>
          <Icon name={icon} size={36} color={tone} />
        </View>
      </>
    );
  }
  if (dose.status === 'missed') {
    return <DoseButton action="takeLate" subject={subject} variant="tinted" onPress={takeDose} />;
  }
  return (
    <>
      <DoseButton
        action="skip"
        subject={subject}
        variant="plain"
        onPress={() => skipDoses([dose])}
      />
      <DoseButton action="take" subject={subject} variant="tinted" onPress={takeDose} />
    </>
  );
}

function DoseRowContent({ dose, canLog }: { dose: Dose; canLog: boolean }) {
  const { t, formatTime } = useMedicationText();
  const { medication, status, loggedAt } = dose;
  const subject = `${medication.name}, ${formatTime(dose.time)}`;
  const tile = status === 'missed' ? STATUS_APPEARANCE.missed : KIND_APPEARANCE[medication.kind];
  const statusName = t(`statuses.${status}`);
  const takenTime =
    status === 'taken' &&
    loggedAt &&
    formatTime(toLocalDateTime(loggedAt, phoneTimeZone).slice(11));

  return (
    <View role="group" aria-label={subject} style={styles.row}>
      <ActionRow
        tile={<IconTile {...tile} size={40} />}
        actions={(canLog || isLogged(dose)) && <DoseActions dose={dose} subject={subject} />}
      >
        <Text variant="subheading">{medication.name}</Text>
        {!!dose.doseText && <Text color="textMuted">{dose.doseText}</Text>}
        <Text
          variant={status === 'upcoming' ? 'body' : 'label'}
          color={STATUS_APPEARANCE[status].tone}
        >
          {takenTime ? t('dose.statusAt', { status: statusName, time: takenTime }) : statusName}
        </Text>
      </ActionRow>
    </View>
  );
}

// The scheduler returns new objects on every call, so doses are compared by their fields.
export const DoseRow = memo(
  DoseRowContent,
  (previous, next) => previous.canLog === next.canLog && shallow(previous.dose, next.dose),
);

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  statusIcon: { width: 56, alignItems: 'center' },
});
