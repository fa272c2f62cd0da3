import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** The label above a control and the hint or error below it. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="smallStrong" color="textSecondary">
        {label}
        {isOptional && (
          <AppText variant="caption" color="textTertiary">
            {' optional'}
          </AppText>
        )}
      </AppText>
      {children}
      {note !== undefined && (
        <AppText variant="small" color={error ? 'danger' : 'textTertiary'}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
