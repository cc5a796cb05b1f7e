import { detectUrgencies, type Urgency } from '@salpim/domain/urgency';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { dialPhone } from '../../lib/links';
import { RADII, SPACING } from '../../lib/tokens';

const HOTLINES: Record<Urgency, string> = { emergency: '119', 'self-harm': '109' };

export function UrgencyBanner({ title, body }: { title: string; body: string }) {
  const { t } = useTranslation('questions');
  const urgencies = detectUrgencies(`${title}\n${body}`);
  if (urgencies.length === 0) return null;

  return (
    <Card tone="rose" style={styles.banner}>
      {urgencies.map((urgency) => (
        <Row key={urgency} role="alert" aria-live="polite">
          <Column grow>
            <Text variant="small" color="rose" maxFontSizeMultiplier={1.3}>
              {t(`urgency.${urgency}`)}
            </Text>
          </Column>
          <Button
            isCompact
            variant="danger"
            icon="call"
            label={t('urgency.call', { number: HOTLINES[urgency] })}
            onPress={() => dialPhone(HOTLINES[urgency])}
            style={styles.button}
          />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
  },
  button: { maxWidth: '50%' },
});
