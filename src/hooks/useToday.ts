import { useServices } from '../context/ServicesContext';
import { LocalDate } from '../types/dates';
import { toLocalDate } from '../utils/dates';

export function useToday(): LocalDate {
  return toLocalDate(useServices().clock.now());
}
