import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenProps } from '../../types/routes';
import { CaseWorkspace } from './CaseWorkspace';

/**
 * While this screen is preloaded it is invisible, and holds several cases on top of each other.
 * Opening it replaces the parameters, so React keeps the chosen case and unmounts the others.
 */
export function CaseHomeScreen({ route }: ScreenProps<'CaseHome'>): ReactNode {
  const { caseId, section = 'timeline', preloadedCaseIds } = route.params;
  return (preloadedCaseIds ?? [caseId]).map(id => (
    <View key={id} style={StyleSheet.absoluteFill}>
      <CaseWorkspace caseId={id} section={section} />
    </View>
  ));
}
