import { SPECIALTY_NAMES } from '@salpim/domain/specialties';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/ui/Chip';
import { useLanguage } from '../../lib/i18n';
import { useNow } from '../../lib/use-now';
import { updateFilters, useFindStore } from './find-store';
import { formatVisitTime } from './visit-times';

export type SheetName = 'all' | 'radius' | 'specialty' | 'screening' | 'openAt';

type FlagName = 'openNow' | 'sundayOpen' | 'emergency' | 'specialist' | 'general';

interface FilterChipsProps {
  onOpenSheet: (sheet: SheetName) => void;
  /** Moves applied filters to the front, where a scrolling row shows them. */
  sortsAppliedFirst?: boolean;
}

export function FilterChips({ onOpenSheet, sortsAppliedFirst }: FilterChipsProps) {
  const { t } = useTranslation(['find', 'facilities']);
  const language = useLanguage();
  const now = useNow();
  const { filters, radiusKm } = useFindStore();
  const { specialty, screenings, openAt } = filters;
  const isHospital = filters.kind === 'hospital';

  const createFlagChip = (name: FlagName) => ({
    name,
    label: t(`filter.${name}`),
    isSelected: filters[name],
    onPress: () => updateFilters({ [name]: !filters[name] }),
  });
  const createSheetChip = (name: SheetName, label: string, appliedLabel?: string | null) => ({
    name,
    label: appliedLabel || label,
    isSelected: !!appliedLabel,
    role: 'button' as const,
    trailingIcon: 'chevron-down' as const,
    onPress: () => onOpenSheet(name),
  });

  const names = screenings.map((screening) => t(`facilities:screening.${screening}`)).join(', ');
  const time = openAt && formatVisitTime(new Date(openAt), now, language);
  const specialtyName = specialty && SPECIALTY_NAMES[specialty][language];
  const chips = [
    createFlagChip('openNow'),
    isHospital && createSheetChip('specialty', t('filter.specialty'), specialtyName),
    createFlagChip('sundayOpen'),
    isHospital && createFlagChip('emergency'),
    createSheetChip('radius', t('radius.value', { radiusKm })),
    createSheetChip('openAt', t('filter.openAt'), time && t('filter.openAtChosen', { time })),
    isHospital &&
      createSheetChip(
        'screening',
        t('filter.screening'),
        names && t('filter.screeningChosen', { names }),
      ),
    isHospital && createFlagChip('specialist'),
    isHospital && createFlagChip('general'),
  ].filter((chip) => chip !== false);
  if (sortsAppliedFirst)
    chips.sort((first, second) => Number(second.isSelected) - Number(first.isSelected));

  return chips.map(({ name, ...chip }) => <Chip key={name} {...chip} />);
}
