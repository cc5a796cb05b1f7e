import type { Disease } from '@salpim/contract/library';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Layout';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { dialPhone } from '../../lib/links';

const EMERGENCY_NUMBER = '119';

// The most urgent level comes first, so that nobody reads past milder advice to reach it.
const LEVELS = [
  { level: 'emergency', tone: 'rose', icon: 'warning' },
  { level: 'today', tone: 'amber', icon: 'time' },
  { level: 'routine', tone: 'sky', icon: 'calendar' },
] as const;

export function EmergencyCallButton({ variant }: { variant: 'danger' | 'outline' }) {
  const { t } = useTranslation('library');
  return (
    <Button
      isCompact
      variant={variant}
      icon="call"
      label={t('disease.callEmergency')}
      onPress={() => dialPhone(EMERGENCY_NUMBER)}
    />
  );
}

export function SeekCareSection({ seekCare }: Pick<Disease, 'seekCare'>) {
  const { t } = useTranslation('library');
  const levels = LEVELS.filter(({ level }) => seekCare[level].length > 0);
  if (levels.length === 0) return null;

  return (
    <Section title={t('disease.seekCare')}>
      {levels.map(({ level, tone, icon }) => (
        <Card key={level} tone={tone}>
          <Row>
            <IconTile icon={icon} tone={tone} size={36} isOnTint />
            <Text variant="subheading" color={tone} role="heading">
              {t(`disease.levels.${level}`)}
            </Text>
          </Row>
          <Column gap="sm">
            {seekCare[level].map((sign) => (
              <Row key={sign} align="flex-start">
                <Text aria-hidden color={tone}>
                  •
                </Text>
                <Column grow>
                  <Text>{sign}</Text>
                </Column>
              </Row>
            ))}
          </Column>
          {level === 'emergency' && <EmergencyCallButton variant="danger" />}
        </Card>
      ))}
    </Section>
  );
}
