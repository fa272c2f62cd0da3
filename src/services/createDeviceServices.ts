import { Platform } from 'react-native';
import { AppServices } from '../types/dependencies';
import { createArchiver } from './archiver';
import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { getBiometrics } from './biometrics';
import { cryptoProvider } from './cryptoProvider';
import { databaseDriver } from './databaseDriver';
import { createFileStore } from './fileStore';
import { haptics } from './haptics';
import { createHtmlPrinter } from './htmlPrinter';
import { imageResizer } from './imageResizer';
import { createIncomingFiles } from './incomingFiles';
import { keepAwake } from './keepAwake';
import { lifecycle } from './lifecycle';
import { readLocaleSettings } from './locale';
import { permissions } from './permissions';
import { createPickers } from './pickers';
import { secretStore } from './secretStore';
import { shareSheet } from './shareSheet';
import { DialogDateTimePicker } from './views/DialogDateTimePicker';
import { InlineDateTimePicker } from './views/InlineDateTimePicker';
import { PdfView } from './views/PdfView';
import { VideoView } from './views/VideoView';

/** Call once per process: the adapters subscribe to system events and own native objects. */
export function createDeviceServices(): AppServices {
  const isIos = Platform.OS === 'ios';
  const incomingFiles = createIncomingFiles();

  return {
    archiver: createArchiver(),
    audioPlayer: createAudioPlayer(),
    audioRecorder: createAudioRecorder(),
    biometrics: getBiometrics(),
    clock: { now: Date.now },
    crypto: cryptoProvider,
    databaseDriver,
    fileStore: createFileStore(incomingFiles),
    haptics,
    htmlPrinter: createHtmlPrinter(),
    imageResizer,
    keepAwake,
    lifecycle,
    locale: readLocaleSettings(),
    permissions,
    pickers: createPickers(incomingFiles),
    secretStore,
    shareSheet,
    views: {
      PdfView,
      VideoView,
      DateTimePicker: isIos ? InlineDateTimePicker : DialogDateTimePicker,
      dateTimePickerPresentation: isIos ? 'inline' : 'dialog',
    },
  };
}
