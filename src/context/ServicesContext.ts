import { createContext, useContext } from 'react';
import { TrackedServices } from '../usecases/lock/trackSystemUi';

export const ServicesContext = createContext<TrackedServices | null>(null);

export function useServices(): TrackedServices {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
