import type { Suggestion } from '@salpim/contract/facilities';
import { SPECIALTY_NAMES } from '@salpim/domain/specialties';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ListRow } from '../../../components/ui/ListRow';
import { QueryView } from '../../../components/ui/QueryView';
import { useLanguage } from '../../../lib/i18n';
import {
  formatDistance,
  formatFacilityType,
  getFacilityAppearance,
  joinFacts,
} from '../../facilities/format';
import { openFacility } from '../../facilities/navigation';
import { updateFilters } from '../find-store';
import { useSuggestions } from '../queries';
import { AreaRow } from './AreaRow';

function SuggestionRow({ suggestion, onDone }: { suggestion: Suggestion; onDone: () => void }) {
  const { t } = useTranslation('find');
  const { t: translateFacility } = useTranslation('facilities');
  const language = useLanguage();

  switch (suggestion.type) {
    case 'area':
    case 'station':
      return <AreaRow area={suggestion} onSelected={onDone} />;
    case 'specialty':
    case 'disease': {
      const { type, label, specialty } = suggestion;
      return (
        <ListRow
          icon={type === 'disease' ? 'thermometer' : 'medical'}
          title={label}
          subtitle={joinFacts([
            t(`suggestionType.${type}`),
            type === 'disease' && SPECIALTY_NAMES[specialty][language],
          ])}
          onPress={() => {
            updateFilters({ kind: 'hospital', specialty, q: '' });
            onDone();
          }}
        />
      );
    }
    case 'facility':
      return (
        <ListRow
          {...getFacilityAppearance(suggestion)}
          title={suggestion.name}
          subtitle={joinFacts([
            formatFacilityType(suggestion, translateFacility),
            suggestion.isSample && translateFacility('badge.sample'),
            formatDistance(suggestion.distanceM),
            suggestion.address,
          ])}
          onPress={() => {
            Keyboard.dismiss();
            openFacility(suggestion.id);
          }}
        />
      );
  }
}

interface SuggestionListProps {
  text: string;
  onSubmit: () => void;
  onDone: () => void;
}

export function SuggestionList({ text, onSubmit, onDone }: SuggestionListProps) {
  const { t } = useTranslation('find');
  const query = useSuggestions(text);
  return (
    <>
      <ListRow icon="search" tone="neutral" title={t('searchFor', { text })} onPress={onSubmit} />
      <QueryView query={query} skeletonRows={3}>
        {({ items }) =>
          items.map((suggestion, index) => (
            <SuggestionRow key={index} suggestion={suggestion} onDone={onDone} />
          ))
        }
      </QueryView>
    </>
  );
}
