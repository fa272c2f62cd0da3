export const COMMON_ERROR_MESSAGES = {
  unexpected: 'Something went wrong. What you saved before is safe.',
  aborted: 'Stopped',
  notFound: 'This item has been deleted.',
  notEnoughStorage: 'Not enough storage',
  cameraDenied: 'Daybinder needs the camera to take a photo. You can allow it in Settings.',
  libraryDenied:
    'Daybinder needs your photo library to copy the items you choose. You can allow it in Settings.',
} as const;
