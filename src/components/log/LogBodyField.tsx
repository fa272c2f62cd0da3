import { ReactNode } from 'react';
import { Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { LogEntryFields } from '../../types/logEntry';
import { AppTextInput } from '../ui/AppTextInput';
import { Banner } from '../ui/Banner';

interface LogBodyFieldProps {
  control: Control<LogEntryFields>;
  autoFocus: boolean;
}

/** Grows with its text instead of scrolling, so that ScreenBody keeps the caret above the keyboard. */
export function LogBodyField({ control, autoFocus }: LogBodyFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'body' });
  const errorMessage = fieldState.error?.message;
  return (
    <>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      <AppTextInput
        ref={field.ref}
        aria-label="Entry"
        variant="prose"
        multiline
        scrollEnabled={false}
        autoFocus={autoFocus}
        placeholder="What happened, and how did it feel?"
        value={field.value}
        onChangeText={field.onChange}
        style={styles.input}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, minHeight: 160, padding: 0 },
});
