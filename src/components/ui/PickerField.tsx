import { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Field, FieldProps } from './Field';
import { Icon, IconName } from './Icon';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  icon: IconName;
  /** Null shows `placeholder`. */
  valueText: string | null;
  placeholder: string;
  hasChevron?: boolean;
  onPress(): void;
  onClear?(): void;
  /** Shown below the frame. */
  children?: ReactNode;
}

/** A field whose value is chosen in a sheet or dialog. */
export function PickerField({
  icon,
  valueText,
  placeholder,
  hasChevron,
  onPress,
  onClear,
  children,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const text = valueText ?? placeholder;
  const canClear = onClear !== undefined && valueText !== null;
  return (
    <Field {...fieldProps}>
      <InputFrame hasError={fieldProps.error !== undefined}>
        <Touchable
          aria-label={`${fieldProps.label}: ${text}`}
          onPress={() => onPress()}
          style={[styles.button, canClear && styles.clearableButton]}
        >
          <Icon name={icon} size={20} color="textTertiary" />
          <AppText color={valueText === null ? 'textTertiary' : 'textPrimary'} style={styles.text}>
            {text}
          </AppText>
          {hasChevron && <Icon name="chevron-down" color="textTertiary" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon="close-circle"
            iconSize={18}
            color="textTertiary"
            label={`Clear ${fieldProps.label.toLowerCase()}`}
            onPress={onClear}
          />
        )}
      </InputFrame>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  clearableButton: { paddingRight: 0 },
  text: { flexGrow: 1, flexShrink: 1 },
});
