import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Sheet } from '../../components/ui/Sheet';
import { FilterChips, type SheetName } from './FilterChips';
import { countConditions } from './filters';
import { useFindStore } from './find-store';
import { AllFilterOptions } from './sheets/AllFilterOptions';
import { OpenAtOptions } from './sheets/OpenAtOptions';
import { RadiusOptions } from './sheets/RadiusOptions';
import { ScreeningOptions } from './sheets/ScreeningOptions';
import { SpecialtyOptions } from './sheets/SpecialtyOptions';

const SHEETS = {
  all: { titleKey: 'filter.title', Options: AllFilterOptions },
  radius: { titleKey: 'radius.title', Options: RadiusOptions },
  specialty: { titleKey: 'filter.specialty', Options: SpecialtyOptions },
  screening: { titleKey: 'filter.screening', Options: ScreeningOptions },
  openAt: { titleKey: 'filter.openAt', Options: OpenAtOptions },
} as const;

export function FilterBar() {
  const { t } = useTranslation('find');
  const filters = useFindStore((state) => state.filters);
  const conditionCount = countConditions(filters);
  // The name outlives `isOpen`, so that the content stays while the sheet slides away.
  const [sheet, setSheet] = useState({ name: 'all' as SheetName, isOpen: false });
  const { titleKey, Options } = SHEETS[sheet.name];
  const rowRef = useRef<ScrollView>(null);

  // Applied filters move to the start of the row.
  useEffect(() => {
    rowRef.current?.scrollTo({ x: 0 });
  }, [filters]);

  const openSheet = (name: SheetName) => setSheet({ name, isOpen: true });
  const closeSheet = () => setSheet(({ name }) => ({ name, isOpen: false }));

  return (
    <>
      <ChipRow ref={rowRef}>
        <Chip
          role="button"
          icon="options"
          label={
            conditionCount > 0 ? t('filter.titleWithCount', { conditionCount }) : t('filter.title')
          }
          onPress={() => openSheet('all')}
        />
        <FilterChips sortsAppliedFirst onOpenSheet={openSheet} />
      </ChipRow>
      <Sheet isOpen={sheet.isOpen} title={t(titleKey)} onClose={closeSheet}>
        <Options onOpenSheet={openSheet} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
