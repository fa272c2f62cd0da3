import { EventCategory } from '../types/event';

export const CATEGORY_DISPLAY = {
  communication: { label: 'Communication', icon: 'message-text-outline' },
  finance: { label: 'Finance', icon: 'bank-outline' },
  children: { label: 'Children', icon: 'human-male-child' },
  property: { label: 'Property', icon: 'home-outline' },
  incident: { label: 'Incident', icon: 'alert-outline' },
  court: { label: 'Court', icon: 'gavel' },
  other: { label: 'Other', icon: 'dots-horizontal' },
} as const satisfies Record<EventCategory, { label: string; icon: string }>;
