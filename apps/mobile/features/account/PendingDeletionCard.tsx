import { getErasureTime } from '@salpim/domain/deletion';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { formatDate } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { showToast } from '../../store/toast';
import { cancelDeletion } from './queries';

export function PendingDeletionCard({ requestedAt }: { requestedAt: string }) {
  const { t } = useTranslation('account');
  const date = formatDate(getErasureTime(requestedAt), useLanguage());
  const cancellation = useMutation({
    mutationFn: cancelDeletion,
    onSuccess: () => showToast(t('deletion.cancelled')),
  });
  return (
    <Card tone="rose">
      <Row gap="md">
        <IconTile icon="hourglass" tone="rose" isOnTint />
        <Text variant="subheading" color="rose" role="heading">
          {t('deletion.pendingTitle')}
        </Text>
      </Row>
      <Text color="textMuted">{t('deletion.pendingMessage', { date })}</Text>
      <Button
        variant="outline"
        label={t('deletion.cancel')}
        isLoading={cancellation.isPending}
        onPress={cancellation.mutate}
      />
    </Card>
  );
}
