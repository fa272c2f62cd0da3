import { CSSProperties, ReactElement } from 'react';
import { darkTheme, lightTheme } from '../../../src/theme/Theme';
import { FONTS } from '../../../src/theme/typography';
import { DateTimePickerProps } from '../../../src/types/services/views';

export function DateTimeInput({
  mode,
  value,
  colorScheme,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { colors } = colorScheme === 'dark' ? darkTheme : lightTheme;
  const colorStyle = {
    colorScheme,
    outlineColor: accentColor,
    background: colors.surfaceMuted,
    color: colors.textPrimary,
  };
  return (
    // The input is uncontrolled, because a partly typed value is invalid and is not reported.
    <input
      key={mode}
      type={mode}
      aria-label={mode === 'date' ? 'Pick a date' : 'Pick a time'}
      defaultValue={value}
      required
      {...(mode === 'date' && { min: '1900-01-01', max: '2100-12-31' })}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{ ...inputStyle, ...colorStyle }}
    />
  );
}

const inputStyle: CSSProperties = {
  alignSelf: 'center',
  margin: '16px 0',
  padding: '14px 20px',
  border: 0,
  borderRadius: 12,
  font: `22px ${FONTS.sansMedium}`,
};
