import { SCREENINGS, type Screening } from '@salpim/domain/facility';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { Column } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { updateFilters, useFindStore } from '../find-store';

export function ScreeningOptions({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation(['find', 'facilities', 'common']);
  const screenings = useFindStore(({ filters }) => filters.screenings);

  const toggleScreening = (toggled: Screening) => {
    const selection = new Set(screenings);
    if (!selection.delete(toggled)) selection.add(toggled);
    updateFilters({ screenings: SCREENINGS.filter((screening) => selection.has(screening)) });
  };

  return (
    <>
      <Text color="textMuted">{t('filter.screeningHint')}</Text>
      <Column gap="none">
        {SCREENINGS.map((screening) => (
          <ChoiceRow
            key={screening}
            role="checkbox"
            label={t(`facilities:screening.${screening}`)}
            isChecked={screenings.includes(screening)}
            onPress={() => toggleScreening(screening)}
          />
        ))}
      </Column>
      <Button label={t('common:done')} onPress={onDone} />
    </>
  );
}
