import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { SPACING } from '../../lib/tokens';
import {
  openLocationSettings,
  requestDeviceLocation,
  useLocationStore,
  type LocationProblem,
} from './location';

interface LocationPromptProps {
  problem: LocationProblem;
  onEnterArea: () => void;
}

export function LocationPrompt({ problem, onEnterArea }: LocationPromptProps) {
  const { t } = useTranslation(['find', 'common']);
  const isFirstRequest = problem === 'undetermined';
  const locationAction =
    problem === 'blocked'
      ? { label: t('location.openSettings'), onPress: openLocationSettings }
      : { label: t('location.use'), onPress: () => void requestDeviceLocation() };
  return (
    <Card style={styles.card}>
      <Row gap="none" align="flex-start">
        <Column gap="none" grow>
          <Text variant="label">{t(`location.title.${problem}`)}</Text>
          <Text variant="small" color="textMuted">
            {t(isFirstRequest ? 'location.purpose' : 'location.fallback')}
          </Text>
        </Column>
        <IconButton
          isPlain
          icon="close"
          color="textSubtle"
          label={t('common:close')}
          onPress={() => useLocationStore.setState({ isPromptDismissed: true })}
          style={styles.closeButton}
        />
      </Row>
      <ButtonRow>
        {problem !== 'abroad' && (
          <Button
            isCompact
            variant={isFirstRequest ? 'primary' : 'tinted'}
            {...locationAction}
            style={styles.button}
          />
        )}
        <Button
          isCompact
          variant={isFirstRequest ? 'tinted' : 'primary'}
          label={t('location.enterArea')}
          onPress={onEnterArea}
          style={styles.button}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  closeButton: { margin: -SPACING.sm, marginLeft: 0 },
  button: { paddingHorizontal: SPACING.xs },
});
