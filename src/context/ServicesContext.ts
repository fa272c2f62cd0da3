import { createContext, useContext } from 'react';
import { AppServices } from '../types/dependencies';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
