import { Timestamp } from '../../types/dates';
import { AppServices } from '../../types/dependencies';

export const SYSTEM_UI_ALLOWANCE_MS = 60_000;

export interface TrackedServices extends AppServices {
  /** How much longer the system UI that the app opened may delay the lock. 0 when none is open. */
  getSystemUiAllowanceMs(): number;
}

/**
 * Wraps every service call that opens system UI. Android reports such UI as `background`, which
 * would otherwise lock the app in the middle of the user's own action.
 */
export function trackSystemUi(services: AppServices): TrackedServices {
  const { biometrics, clock, permissions, pickers, shareSheet } = services;
  let openedAt: Timestamp | null = null;

  async function trackCall<Result>(openSystemUi: () => Promise<Result>): Promise<Result> {
    openedAt = clock.now();
    try {
      return await openSystemUi();
    } finally {
      openedAt = null;
    }
  }

  return {
    ...services,
    biometrics: {
      ...biometrics,
      authenticate: promptMessage => trackCall(() => biometrics.authenticate(promptMessage)),
    },
    permissions: {
      ...permissions,
      requestPermission: name => trackCall(() => permissions.requestPermission(name)),
    },
    pickers: {
      ...pickers,
      pickMedia: () => trackCall(() => pickers.pickMedia()),
      takePhoto: () => trackCall(() => pickers.takePhoto()),
      pickDocuments: options => trackCall(() => pickers.pickDocuments(options)),
    },
    shareSheet: { openSheet: options => trackCall(() => shareSheet.openSheet(options)) },

    // The allowance runs from the call, so one that never settles cannot weaken later locks.
    getSystemUiAllowanceMs() {
      if (openedAt === null || clock.now() < openedAt) {
        return 0;
      }
      return Math.max(openedAt + SYSTEM_UI_ALLOWANCE_MS - clock.now(), 0);
    },
  };
}
