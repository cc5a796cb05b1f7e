import type { Area } from '@salpim/contract/facilities';
import { SPECIALTY_NAMES, type Specialty } from '@salpim/domain/specialties';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useLanguage } from '../../lib/i18n';
import { selectArea } from '../find/find-store';
import { openFind } from '../find/open-find';
import { ResultGroup } from './ResultGroup';

export function SpecialtyGroup({ specialties }: { specialties: Specialty[] }) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  return (
    <ResultGroup title={t('search.specialties')} Container={RowGroup}>
      {specialties.flatMap((specialty) => [
        <ListRow
          key={`find-${specialty}`}
          icon="location"
          title={SPECIALTY_NAMES[specialty][language]}
          subtitle={t('search.findHospitals')}
          onPress={() => openFind({ specialty })}
        />,
        <ListRow
          key={`browse-${specialty}`}
          icon="book"
          tone="sky"
          title={SPECIALTY_NAMES[specialty][language]}
          subtitle={t('search.browseSpecialty')}
          onPress={() => router.push(`/specialties/${specialty}`)}
        />,
      ])}
    </ResultGroup>
  );
}

function openArea(area: Area): void {
  openFind();
  selectArea(area);
}

export function AreaGroup({ areas }: { areas: Area[] }) {
  const { t } = useTranslation('library');
  return (
    <ResultGroup title={t('search.areas')} Container={RowGroup}>
      {areas.map((area) => (
        <ListRow
          key={area.name + area.detail}
          icon={area.type === 'station' ? 'subway' : 'map'}
          title={area.label}
          subtitle={area.detail}
          onPress={() => openArea(area)}
        />
      ))}
    </ResultGroup>
  );
}
