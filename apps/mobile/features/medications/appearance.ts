import type { AdherenceLevel } from '@salpim/domain/medications/adherence';
import type { MedicationDetails } from '@salpim/domain/medications/medication';
import type { DoseStatus } from '@salpim/domain/medications/scheduler';
import type { IconName } from '../../components/ui/Icon';
import type { Tone } from '../../lib/tokens';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const KIND_APPEARANCE: Record<MedicationDetails['kind'], Appearance> = {
  medicine: { icon: 'medical', tone: 'amber' },
  functional_food: { icon: 'leaf', tone: 'amber' },
};

export const STATUS_APPEARANCE: Record<DoseStatus, Appearance> = {
  upcoming: { icon: 'time', tone: 'neutral' },
  due: { icon: 'alarm', tone: 'amber' },
  taken: { icon: 'checkmark-circle', tone: 'mint' },
  late: { icon: 'checkmark-circle', tone: 'mint' },
  skipped: { icon: 'remove-circle', tone: 'neutral' },
  missed: { icon: 'alert-circle', tone: 'rose' },
};

export const LEVEL_APPEARANCE: Record<AdherenceLevel, Appearance | null> = {
  empty: null,
  pending: { icon: 'ellipse-outline', tone: 'neutral' },
  full: { icon: 'checkmark-circle', tone: 'mint' },
  partial: { icon: 'contrast', tone: 'amber' },
  none: { icon: 'close-circle', tone: 'rose' },
};
