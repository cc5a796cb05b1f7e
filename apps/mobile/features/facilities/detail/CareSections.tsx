import type { Facility } from '@salpim/contract/facilities';
import { formatDepartments } from '@salpim/domain/departments';
import { SPECIALTY_NAMES, type Specialty } from '@salpim/domain/specialties';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider } from '../../../components/ui/Layout';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { useLanguage } from '../../../lib/i18n';
import type { Tone } from '../../../lib/tokens';
import { BadgeList } from '../BadgeList';
import { isGeneralHospital } from '../format';

function RuledSection(props: { title: string; children: ReactNode }) {
  return (
    <>
      <Divider />
      <Section {...props} />
    </>
  );
}

interface SpecialtyGroupProps {
  title: string;
  specialties: Specialty[];
  tone: Tone;
}

function SpecialtyGroup({ title, specialties, tone }: SpecialtyGroupProps) {
  const language = useLanguage();
  if (specialties.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="small" color="textMuted">
        {title}
      </Text>
      <BadgeList
        badges={specialties.map((specialty) => ({
          label: SPECIALTY_NAMES[specialty][language],
          tone,
        }))}
      />
    </Column>
  );
}

export function CareSections({ facility }: { facility: Facility }) {
  const { t } = useTranslation('facilities');
  const language = useLanguage();
  const { specialties, specialists, screenings, departments } = facility;
  return (
    <>
      {specialties.length > 0 && (
        <RuledSection title={t('detail.specialties')}>
          <SpecialtyGroup
            title={t('detail.withSpecialist')}
            specialties={specialists}
            tone="brand"
          />
          <SpecialtyGroup
            title={t('detail.withoutSpecialist')}
            specialties={specialties.filter((specialty) => !specialists.includes(specialty))}
            tone="neutral"
          />
        </RuledSection>
      )}
      {screenings.length > 0 && (
        <RuledSection title={t('detail.screenings')}>
          <BadgeList
            badges={screenings.map((screening) => ({
              label: t(`screening.${screening}`),
              tone: 'sky',
            }))}
          />
        </RuledSection>
      )}
      {isGeneralHospital(facility) && departments.length > 0 && (
        <RuledSection title={t('detail.departments')}>
          <Text color="textMuted">{formatDepartments(departments, language)}</Text>
        </RuledSection>
      )}
    </>
  );
}
