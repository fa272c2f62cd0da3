import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';

const MAX_SEARCH_TEXT_LENGTH = 200;

interface SearchFieldProps {
  /** The placeholder and the screen reader label. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  return (
    <InputFrame>
      <View style={styles.icon}>
        <Icon name="magnify" size={20} color="textTertiary" />
      </View>
      <AppTextInput
        {...inputProps}
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          color="textTertiary"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: spacing.md },
  input: { flex: 1, minWidth: 0, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
});
