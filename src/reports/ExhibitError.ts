import { ExhibitFailure } from '../types/report';

/** Leaves one exhibit out of the report. The index prints `reason`. */
export class ExhibitError extends Error {
  readonly reason: ExhibitFailure;

  constructor(reason: ExhibitFailure) {
    super(`exhibit cannot be attached: ${reason}`);
    this.name = 'ExhibitError';
    this.reason = reason;
  }
}
