import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { FlowName } from '../../store/backupSlice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { useFlowExit } from './useFlowExit';

interface FlowScreenProps {
  flowName: FlowName;
  title: string;
  children: ReactNode;
}

/** Leaving this screen closes the flow. A lock only unmounts it, and the flow continues. */
export function FlowScreen({ flowName, title, children }: FlowScreenProps): ReactNode {
  const navigation = useNavigation();
  const exitFlow = useFlowExit(flowName);
  const hasStarted = useAppSelector(state => {
    const { step, percent, errorCode } = state.backup[flowName];
    return step.name !== 'start' || percent !== null || errorCode !== null;
  });
  usePreventRemove(hasStarted, ({ data }) => exitFlow(() => navigation.dispatch(data.action)));

  return (
    <Screen>
      <ScreenHeader title={title} exitKind="close" />
      {children}
    </Screen>
  );
}
