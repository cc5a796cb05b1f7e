import { ERASURE_DELAY_DAYS } from '@salpim/domain/deletion';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { requestConfirmation } from '../../store/confirmation';
import { AccountGate } from './AccountGate';
import { requestDeletion, shareDataExport } from './queries';

const STEPS = [
  { name: 'now', icon: 'phone-portrait', tone: 'amber' },
  { name: 'later', icon: 'trash', tone: 'rose' },
  { name: 'kept', icon: 'chatbubbles', tone: 'sky' },
] as const;

function DeletionRequest() {
  const { t } = useTranslation('account');
  const sharing = useMutation({ mutationFn: shareDataExport });
  const deletion = useMutation({
    mutationFn: requestDeletion,
    onSuccess: () => router.dismissTo('/me'),
  });

  const confirmDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { days: ERASURE_DELAY_DAYS }),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  };

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('deletion.title')}
          isLoading={deletion.isPending}
          onPress={() => void confirmDeletion()}
        />
      }
    >
      <Text variant="title" role="heading">
        {t('deletion.heading')}
      </Text>
      {STEPS.map(({ name, icon, tone }) => (
        <Row key={name} gap="md" align="flex-start">
          <IconTile icon={icon} tone={tone} />
          <Column gap="xs" grow>
            <Text variant="subheading">
              {t(`deletion.steps.${name}.title`, { days: ERASURE_DELAY_DAYS })}
            </Text>
            <Text color="textMuted">{t(`deletion.steps.${name}.message`)}</Text>
          </Column>
        </Row>
      ))}
      <Button
        variant="tinted"
        icon="download-outline"
        label={t('me.export')}
        isLoading={sharing.isPending}
        onPress={sharing.mutate}
      />
    </Screen>
  );
}

export function DeletionScreen() {
  const { t } = useTranslation('account');
  return <AccountGate title={t('deletion.title')}>{() => <DeletionRequest />}</AccountGate>;
}
