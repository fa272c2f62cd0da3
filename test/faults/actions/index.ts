import { DELETION_ACTIONS } from './deletionActions';
import { EXPORT_ACTIONS } from './exportActions';
import { FILE_ACTIONS } from './fileActions';
import { RECORD_ACTIONS } from './recordActions';

export const ACTIONS = {
  ...RECORD_ACTIONS,
  ...FILE_ACTIONS,
  ...EXPORT_ACTIONS,
  ...DELETION_ACTIONS,
};

export type ActionName = keyof typeof ACTIONS;

export const ACTION_NAMES = Object.keys(ACTIONS) as ActionName[];
