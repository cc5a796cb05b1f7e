import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../lib/text-size';
import { RADII, SPACING, type Tone } from '../../lib/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons, shown under the text. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'sky',
  icon = 'information-circle',
  children,
}: NoticeProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card tone={tone} style={styles.notice}>
      <Row align="flex-start">
        {!isLargeText && <Icon name={icon} size={19} color={tone} />}
        <Column gap="none" grow>
          {!!title && (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          )}
          <Text variant="small" color="textMuted">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACING.md, borderRadius: RADII.control } });
