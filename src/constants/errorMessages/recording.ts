export const RECORDING_ERROR_MESSAGES = {
  microphoneUnavailable:
    'The microphone could not be started. If a call or another app is using it, end that and try again.',
  recordingEmpty: 'The recording ended before any sound was captured, so nothing was saved.',
  recordingNotSaved:
    'The recording could not be added to your case yet. It is kept on this phone, and Daybinder tries again each time it starts.',
} as const;
