import type { Question } from '@salpim/contract/questions';
import { SPECIALTY_NAMES, type Specialty } from '@salpim/domain/specialties';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { useLanguage } from '../../lib/i18n';
import { getDisplayStatus } from './labels';

const STATUS_STYLES = {
  pending: { tone: 'amber', icon: 'hourglass' },
  open: { tone: 'sky', icon: 'time' },
  answered: { tone: 'mint', icon: 'checkmark-circle' },
  closed: { tone: 'neutral', icon: 'lock-closed' },
  rejected: { tone: 'rose', icon: 'close-circle' },
  withdrawn: { tone: 'neutral', icon: 'eye-off' },
  hidden: { tone: 'rose', icon: 'eye-off' },
} as const;

export function StatusBadge({ question }: { question: Question }) {
  const { t } = useTranslation('questions');
  const status = getDisplayStatus(question);
  return <Badge label={t(`status.${status}`)} {...STATUS_STYLES[status]} />;
}

export function SpecialtyBadge({ specialty }: { specialty: Specialty }) {
  return <Badge tone="brand" label={SPECIALTY_NAMES[specialty][useLanguage()]} />;
}
