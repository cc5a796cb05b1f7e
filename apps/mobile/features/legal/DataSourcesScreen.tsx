import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { openLink } from '../../lib/links';

const SOURCES = [
  { name: 'facilities', icon: 'business', url: 'https://opendata.hira.or.kr' },
  { name: 'hours', icon: 'time', url: 'https://www.nmc.or.kr' },
  { name: 'screenings', icon: 'ribbon', url: 'https://www.data.go.kr' },
  { name: 'stations', icon: 'subway', url: 'https://data.seoul.go.kr' },
  { name: 'leaflets', icon: 'document-text', url: 'https://nedrug.mfds.go.kr' },
] as const;

export function DataSourcesScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('legal.sources.title')}>
      <Text color="textMuted">{t('legal.sources.intro')}</Text>
      <RowGroup>
        {SOURCES.map(({ name, icon, url }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="sky"
            title={t(`legal.sources.${name}.title`)}
            subtitle={t(`legal.sources.${name}.publisher`)}
            onPress={() => openLink(url)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
