import { setPlatform } from '../../test/mocks/platform';
import { listeners, OutputFormatAndroidType, sound } from '../../test/mocks/sound';
import { createAudioRecorder } from './audioRecorder';

jest.mock('react-native-nitro-sound', () => require('../../test/mocks/sound'));

async function startRecording() {
  const recorder = createAudioRecorder();
  const onSample = jest.fn();
  await recorder.startRecording('/data/1.aac', onSample);
  return { recorder, onSample };
}

test('records ADTS with metering on Android', async () => {
  setPlatform('android');

  await startRecording();

  expect(sound.startRecorder).toHaveBeenLastCalledWith(
    '/data/1.aac',
    expect.objectContaining({ OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS }),
    true,
  );
});

test('passes no numeric setting on iOS', async () => {
  setPlatform('ios');

  await startRecording();

  expect(sound.startRecorder).toHaveBeenLastCalledWith(
    '/data/1.aac',
    { AudioQuality: 'medium' },
    true,
  );
});

test('reports the position and level of each sample', async () => {
  const { onSample } = await startRecording();

  listeners.record?.({ currentPosition: 1500, currentMetering: -20 });

  expect(onSample).toHaveBeenCalledWith({ positionMs: 1500, levelDb: -20 });
});

test('reports no sample after a failed stop', async () => {
  const { recorder, onSample } = await startRecording();
  sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));

  await expect(recorder.stopRecording()).rejects.toThrow('stop failed');
  listeners.record?.({ currentPosition: 1500, currentMetering: 0 });

  expect(onSample).not.toHaveBeenCalled();
});
