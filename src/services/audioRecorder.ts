import { Platform } from 'react-native';
import {
  AudioEncoderAndroidType,
  AudioSet,
  createSound,
  OutputFormatAndroidType,
} from 'react-native-nitro-sound';
import { AudioRecorder } from '../types/services/audio';

const SAMPLE_INTERVAL_SECONDS = 0.1;
const NO_SIGNAL_DB = -160;

// `medium` is mono AAC at 128 kbit/s. iOS selects ADTS from the file extension, and its release
// builds can corrupt the numeric fields.
const IOS_AUDIO_SET: AudioSet = { AudioQuality: 'medium' };
const ANDROID_AUDIO_SET: AudioSet = {
  AudioQuality: 'medium',
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
};

export function createAudioRecorder(): AudioRecorder {
  const sound = createSound();
  sound.setSubscriptionDuration(SAMPLE_INTERVAL_SECONDS);

  return {
    format: { extension: 'aac', mimeType: 'audio/aac' },
    async startRecording(path, onSample) {
      sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
        onSample({ positionMs: currentPosition, levelDb: currentMetering ?? NO_SIGNAL_DB }),
      );
      const audioSet = Platform.OS === 'ios' ? IOS_AUDIO_SET : ANDROID_AUDIO_SET;
      const isMeteringEnabled = true;
      await sound.startRecorder(path, audioSet, isMeteringEnabled);
    },
    async pauseRecording() {
      await sound.pauseRecorder();
    },
    async resumeRecording() {
      await sound.resumeRecorder();
    },
    async stopRecording() {
      // Android keeps sending samples when stopRecorder fails.
      sound.removeRecordBackListener();
      await sound.stopRecorder();
    },
  };
}
