import { ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Fills its parent, and renders `children` once its size is known. */
export function MeasuredView({ children }: { children(size: Size): ReactNode }): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
