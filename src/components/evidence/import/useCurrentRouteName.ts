import { NavigationContainerRefContext } from '@react-navigation/native';
import { useEffect, useState, useContext } from 'react';

/** For a component outside the navigator. Undefined until the navigator accepts actions. */
export function useCurrentRouteName(): string | undefined {
  const container = useContext(NavigationContainerRefContext);
  const [routeName, setRouteName] = useState<string>();

  useEffect(() => {
    const updateRouteName = (): void => setRouteName(container?.getCurrentRoute()?.name);
    updateRouteName();
    return container?.addListener('state', updateRouteName);
  }, [container]);
  return routeName;
}
