import { createSlice, PayloadAction } from '@reduxjs/toolkit';
import { ErrorCode } from '../constants/errorMessages';
import {
  BackupContents,
  CreatedBackup,
  EncryptedBackup,
  ExtractedBackup,
  OriginalsArchive,
} from '../types/backup';

export interface CreatedBackupStep extends CreatedBackup {
  name: 'ready' | 'shared' | 'done';
}

export interface CreatedOriginalsStep extends OriginalsArchive {
  name: 'ready' | 'shared';
  reportId: string;
}

/** The current step of each flow. A step never holds a passphrase or a password derived from it. */
export interface FlowSteps {
  backup: { name: 'start' } | CreatedBackupStep;
  originals: { name: 'start' } | CreatedOriginalsStep;
  restore:
    | { name: 'start' }
    | { name: 'passphrase'; fileName: string | null; encryptedBackup: EncryptedBackup }
    | { name: 'review'; backup: ExtractedBackup; contents: BackupContents }
    | { name: 'done'; contents: BackupContents };
}

export type FlowName = keyof FlowSteps;

export interface FlowState<Name extends FlowName> {
  step: FlowSteps[Name];
  /** Null unless the flow's job is running. */
  percent: number | null;
  errorCode: ErrorCode | null;
}

export type BackupState = { [Name in FlowName]: FlowState<Name> };

const INITIAL_FLOW = { step: { name: 'start' }, percent: null, errorCode: null } as const;

const initialState: BackupState = {
  backup: INITIAL_FLOW,
  originals: INITIAL_FLOW,
  restore: INITIAL_FLOW,
};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    updateFlow(
      state,
      action: PayloadAction<{ flowName: FlowName } & Partial<FlowState<FlowName>>>,
    ) {
      const { flowName, ...changes } = action.payload;
      Object.assign(state[flowName], changes);
    },
    resetFlow(state, action: PayloadAction<FlowName>) {
      state[action.payload] = INITIAL_FLOW;
    },
  },
});

export const { updateFlow, resetFlow } = backupSlice.actions;
