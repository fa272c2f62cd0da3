import { StopReason } from '../../types/recording';

export interface StopRequest {
  /** Resolves with the argument of the first `requestStop` call. */
  reason: Promise<StopReason>;
  requestStop(reason: StopReason): void;
}

export function createStopRequest(): StopRequest {
  let resolveReason: (reason: StopReason) => void;
  return {
    reason: new Promise(resolve => {
      resolveReason = resolve;
    }),
    requestStop: reason => resolveReason(reason),
  };
}
