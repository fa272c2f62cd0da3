import { Timestamp } from '../dates';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Timestamp;
}

/** Android never reports `inactive`, and reports `background` for pickers and system dialogs. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  subscribeToState(listener: (state: LifecycleState) => void): Unsubscribe;
  /** While subscribed, the newest listener replaces the action of Android's back button. */
  subscribeToBackButton(listener: () => void): Unsubscribe;
}

/** Has no reference count. The JobRunner is its only caller. */
export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'success' | 'error'): void;
}

export interface LocaleSettings {
  /** BCP 47, for example `en-US`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2, for example `US`. */
  countryCode: string;
  uses24HourClock: boolean;
}
