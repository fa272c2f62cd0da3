import { ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { sizes, spacing } from '../../theme/metrics';

/** A list footer that keeps the last row clear of the floating button. */
export function FloatingButtonSpacer(): ReactNode {
  return <View style={{ height: useBottomInset() + sizes.floatingButton + spacing.xxl }} />;
}
