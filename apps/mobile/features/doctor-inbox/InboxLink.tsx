import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';

export function InboxLink() {
  const { t } = useTranslation('doctor');
  return (
    <RowGroup>
      <ListRow
        icon="file-tray-full"
        title={t('inbox.title')}
        subtitle={t('inbox.subtitle')}
        onPress={() => router.push('/doctor/inbox')}
      />
    </RowGroup>
  );
}
