import { weakMapMemoize } from '@reduxjs/toolkit';
import { useServices } from '../context/ServicesContext';
import { createDateFormatter, DateFormatter } from '../utils/dateFormatter';

// All components share one formatter, and so its Intl instances.
const getDateFormatter = weakMapMemoize(createDateFormatter);

export function useDateFormatter(): DateFormatter {
  return getDateFormatter(useServices().locale);
}
