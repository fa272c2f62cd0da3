import { Children, Fragment, isValidElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  children: ReactNode;
  /** Omits the card, for rows inside a sheet. */
  isPlain?: boolean;
}

/** Rows with a divider between them. */
export function RowGroup({ children, isPlain }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
  return isPlain ? <View>{rows}</View> : <Card style={styles.card}>{rows}</Card>;
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
