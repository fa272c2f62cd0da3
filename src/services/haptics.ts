import { trigger } from 'react-native-haptic-feedback';
import { Haptics } from '../types/services/system';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  playFeedback: kind => trigger(FEEDBACK_TYPES[kind]),
};
