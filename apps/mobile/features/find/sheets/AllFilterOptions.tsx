import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Row } from '../../../components/ui/Layout';
import { FilterChips, type SheetName } from '../FilterChips';
import { NO_CONDITIONS } from '../filters';
import { updateFilters } from '../find-store';

interface AllFilterOptionsProps {
  onOpenSheet: (sheet: SheetName) => void;
  onDone: () => void;
}

export function AllFilterOptions({ onOpenSheet, onDone }: AllFilterOptionsProps) {
  const { t } = useTranslation(['find', 'common']);
  return (
    <>
      <Row wrap style={styles.chips}>
        <FilterChips onOpenSheet={onOpenSheet} />
      </Row>
      <ButtonRow>
        <Button
          variant="outline"
          label={t('filter.clear')}
          onPress={() => updateFilters(NO_CONDITIONS)}
        />
        <Button label={t('common:done')} onPress={onDone} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
