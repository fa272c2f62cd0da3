import { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from './AppText';

// Fits 32 monospaced characters, so that the hash wraps into two equal lines.
const HASH_WIDTH = 234;

export function FileFingerprint({ sha256 }: { sha256: string }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View>
      <AppText variant="caption" color="textTertiary">
        File fingerprint (SHA-256)
      </AppText>
      <AppText
        variant="hash"
        color="textSecondary"
        selectable
        style={{ maxWidth: HASH_WIDTH * fontScale }}
      >
        {sha256}
      </AppText>
    </View>
  );
}
