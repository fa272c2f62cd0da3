import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppLogo } from '../../components/ui/AppLogo';
import { Screen } from '../../components/ui/Screen';

export function LaunchScreen(): ReactNode {
  return (
    <Screen>
      <View accessible role="progressbar" aria-label="Opening Daybinder" style={styles.content}>
        <AppLogo size={72} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
