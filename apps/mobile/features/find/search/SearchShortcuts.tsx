import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column } from '../../../components/ui/Layout';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { requestDeviceLocation } from '../location';
import { listRecentAreas } from '../viewed-results';
import { AreaRow } from './AreaRow';

export function SearchShortcuts({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation('find');
  const [recentAreas] = useState(listRecentAreas);
  return (
    <Column>
      <ListRow
        icon="locate"
        title={t('location.use')}
        onPress={() => {
          onDone();
          void requestDeviceLocation();
        }}
      />
      {recentAreas.length > 0 && (
        <View>
          <Text variant="small" color="textMuted" role="heading">
            {t('recentAreas')}
          </Text>
          {recentAreas.map((area) => (
            <AreaRow key={area.name} area={area} onSelected={onDone} />
          ))}
        </View>
      )}
      <Notice tone="neutral" icon="bulb" message={t('searchHint')} />
    </Column>
  );
}
