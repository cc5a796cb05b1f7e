import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row } from '../../../components/ui/Layout';

const MIN_CONTENT_WIDTH = 160;

interface ActionRowProps {
  tile: ReactNode;
  children: ReactNode;
  actions: ReactNode;
}

/** The actions move under the text when a narrow screen or large text needs the width. */
export function ActionRow({ tile, children, actions }: ActionRowProps) {
  const flexBasis = MIN_CONTENT_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap justify="flex-end" gap="xs">
      <Row gap="md" style={[styles.content, { flexBasis }]}>
        {tile}
        <Column gap="none" grow>
          {children}
        </Column>
      </Row>
      <Row wrap justify="flex-end" gap="none" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, flexShrink: 1 },
  actions: { maxWidth: '100%' },
});
