export const RECORDING_ERROR_MESSAGES = {
  microphoneUnavailable:
    'The microphone could not be started. If a call or another app is using it, end that and try again.',
  recordingEmpty: 'The recording ended before any sound was captured, so nothing was saved.',
  recordingNotSaved:
    'The recording could not be added to your case yet. Its sound is kept on this phone. Free up some storage and try again.',
} as const;
