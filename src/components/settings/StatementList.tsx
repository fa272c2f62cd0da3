import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

export interface Statement {
  icon: IconName;
  title: string;
  text: string;
}

export function StatementList({ statements }: { statements: Statement[] }): ReactNode {
  return (
    <View style={styles.list}>
      {statements.map(({ icon, title, text }) => (
        <View key={title} accessible style={styles.statement}>
          <IconTile icon={icon} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="small" color="textSecondary">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xl, paddingVertical: spacing.sm },
  statement: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
