import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../lib/tokens';
import { Card } from './Card';
import { Divider } from './Layout';

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { gap: 0, paddingVertical: SPACING.xs } });
