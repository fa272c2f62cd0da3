import { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Row } from './Row';

/** The large title of Cases and Settings. `children` are IconButtons. */
export function TabScreenHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Row isSpread style={styles.header}>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    marginTop: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
