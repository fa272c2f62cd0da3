import { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';

export function Divider(): ReactNode {
  return <View style={useStyles().line} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.border },
}));
