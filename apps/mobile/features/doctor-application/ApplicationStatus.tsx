import type { DoctorApplication } from '@salpim/contract/doctors';
import { SPECIALTY_NAMES } from '@salpim/domain/specialties';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Layout';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { formatDate } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { Introduction } from '../account/Introduction';

const STATUS_TILES = {
  pending: { icon: 'hourglass', tone: 'amber' },
  verified: { icon: 'shield-checkmark', tone: 'mint' },
  refused: { icon: 'close-circle', tone: 'rose' },
  revoked: { icon: 'close-circle', tone: 'rose' },
} as const;

interface ApplicationStatusProps {
  application: DoctorApplication;
  onEdit: () => void;
}

export function ApplicationStatus({ application, onEdit }: ApplicationStatusProps) {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const { status, reason } = application;
  const details = [
    ['realName', application.realName],
    ['licenceNumber', application.licenceNumber],
    ['specialty', SPECIALTY_NAMES[application.specialty][language]],
    ['hospital', application.hospital.name],
    ['appliedOn', formatDate(application.appliedAt, language)],
  ] as const;

  return (
    <>
      <IconTile {...STATUS_TILES[status]} size={56} />
      <Introduction
        title={t(`doctorApplication.statuses.${status}.title`)}
        message={t(`doctorApplication.statuses.${status}.message`)}
      />
      {!!reason && <Notice tone="rose" title={t('doctorApplication.reason')} message={reason} />}
      <Card>
        {details.map(([name, value]) => (
          <Row key={name} justify="space-between" wrap>
            <Text color="textSubtle">{t(`doctorApplication.${name}`)}</Text>
            <Text variant="label">{value}</Text>
          </Row>
        ))}
      </Card>
      <Column>
        {status === 'verified' && (
          <Button label={t('me.inbox')} onPress={() => router.push('/doctor/inbox')} />
        )}
        <Button
          variant={reason ? 'primary' : 'outline'}
          label={t(reason ? 'doctorApplication.applyAgain' : 'doctorApplication.edit')}
          onPress={onEdit}
        />
      </Column>
    </>
  );
}
