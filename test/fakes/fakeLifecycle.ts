import { Lifecycle, LifecycleState } from '../../src/types/services/system';

export interface FakeLifecycle extends Lifecycle {
  emitState(state: LifecycleState): void;
  pressBackButton(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const stateListeners = new Set<(state: LifecycleState) => void>();
  const backListeners = new Set<() => void>();
  return {
    subscribeToState(listener) {
      stateListeners.add(listener);
      return () => stateListeners.delete(listener);
    },
    subscribeToBackButton(listener) {
      backListeners.add(listener);
      return () => backListeners.delete(listener);
    },
    emitState: state => [...stateListeners].forEach(listener => listener(state)),
    pressBackButton: () => [...backListeners].at(-1)?.(),
  };
}
