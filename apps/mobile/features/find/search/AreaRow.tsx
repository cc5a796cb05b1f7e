import type { Area } from '@salpim/contract/facilities';
import { SPECIALTY_NAMES } from '@salpim/domain/specialties';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ui/ListRow';
import { useLanguage } from '../../../lib/i18n';
import { joinFacts } from '../../facilities/format';
import { selectArea } from '../find-store';

export function AreaRow({ area, onSelected }: { area: Area; onSelected?: () => void }) {
  const { t } = useTranslation('find');
  const language = useLanguage();
  return (
    <ListRow
      icon={area.type === 'station' ? 'subway' : 'location'}
      tone="sky"
      title={area.label}
      subtitle={joinFacts([
        t(`suggestionType.${area.type}`),
        area.detail,
        area.specialty && SPECIALTY_NAMES[area.specialty][language],
      ])}
      onPress={() => {
        selectArea(area);
        onSelected?.();
      }}
    />
  );
}
