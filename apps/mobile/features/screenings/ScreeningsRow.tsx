import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';

export function ScreeningsRow() {
  const { t } = useTranslation('screenings');
  return (
    <ListRow
      icon="ribbon"
      title={t('heading')}
      subtitle={t('summary')}
      onPress={() => router.push('/screenings')}
    />
  );
}
