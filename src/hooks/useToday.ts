import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { LocalDate } from '../types/dates';
import { toLocalDate } from '../utils/dates';

/** Renders the caller again when the app returns to the foreground on a later day. */
export function useToday(): LocalDate {
  const { clock, lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribeToState, () => toLocalDate(clock.now()));
}
