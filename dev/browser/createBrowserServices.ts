import { AppServices } from '../../src/types/dependencies';
import { LocaleSettings } from '../../src/types/services/system';
import { FakeLifecycle } from '../../test/fakes/fakeLifecycle';
import { createAudioElementPlayer } from './audioElementPlayer';
import { canvasImageResizer } from './canvasImageResizer';
import { downloadShareSheet } from './downloadShareSheet';
import { addFaultInjection } from './faults';
import { fileInputPickers } from './fileInputPickers';
import { localSecretStore } from './localSecretStore';
import { createMicrophoneRecorder } from './microphoneRecorder';
import { opfsArchiver } from './opfsArchiver';
import { opfsFileStore } from './opfsFileStore';
import { serverPrinter } from './serverPrinter';
import { simulatedBiometrics } from './simulatedBiometrics';
import { createSimulatedPermissions } from './simulatedPermissions';
import { DateTimeInput } from './views/DateTimeInput';
import { PdfjsView } from './views/PdfjsView';
import { VideoElementView } from './views/VideoElementView';
import { wasmSqliteDriver } from './wasmSqliteDriver';
import { webCrypto } from './webCrypto';

function getLocaleSettings(): LocaleSettings {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTag: locale,
    countryCode: new Intl.Locale(locale).maximize().region ?? 'US',
    uses24HourClock: !hour12,
  };
}

export function createBrowserServices(lifecycle: FakeLifecycle): AppServices {
  return {
    archiver: addFaultInjection(opfsArchiver),
    audioPlayer: addFaultInjection(createAudioElementPlayer()),
    audioRecorder: addFaultInjection(createMicrophoneRecorder()),
    biometrics: addFaultInjection(simulatedBiometrics),
    clock: { now: () => Date.now() },
    crypto: addFaultInjection(webCrypto),
    databaseDriver: addFaultInjection(wasmSqliteDriver),
    fileStore: addFaultInjection(opfsFileStore),
    haptics: { playFeedback: () => undefined },
    htmlPrinter: addFaultInjection(serverPrinter),
    imageResizer: addFaultInjection(canvasImageResizer),
    keepAwake: { setEnabled: () => undefined },
    lifecycle,
    locale: getLocaleSettings(),
    permissions: createSimulatedPermissions(lifecycle),
    pickers: addFaultInjection(fileInputPickers),
    secretStore: addFaultInjection(localSecretStore),
    shareSheet: addFaultInjection(downloadShareSheet),
    views: {
      PdfView: PdfjsView,
      VideoView: VideoElementView,
      DateTimePicker: DateTimeInput,
      dateTimePickerPresentation: 'inline',
    },
  };
}
