export const LOCK_ERROR_MESSAGES = {
  invalidPin: 'A PIN has 4 to 8 digits.',
  biometricsNotConfirmed: 'The scan did not succeed, so this stays off.',
  wipeNotStarted: 'Nothing could be deleted. Restart the phone, then try again.',
  wipeUnfinished:
    'Some files could not be removed. Try again, or uninstall Daybinder to remove them.',
} as const;
