import { AppServices } from '../../src/types/dependencies';
import { createFakeAudioPlayer, FakeAudioPlayer } from '../../test/fakes/fakeAudioPlayer';
import { createFakeAudioRecorder, FakeAudioRecorder } from '../../test/fakes/fakeAudioRecorder';
import { createFakeBiometrics, FakeBiometrics } from '../../test/fakes/fakeBiometrics';
import { createFakeLifecycle, FakeLifecycle } from '../../test/fakes/fakeLifecycle';
import { createFakePermissions, FakePermissions } from '../../test/fakes/fakePermissions';
import { createFakePickers, FakePickers } from '../../test/fakes/fakePickers';
import { createFakeSecretStore } from '../../test/fakes/fakeSecretStore';
import { createFakeShareSheet, FakeShareSheet } from '../../test/fakes/fakeShareSheet';
import { fakeViews } from '../../test/fakes/fakeViews';
import { createChromiumPrinter } from './chromiumPrinter';
import { ChromiumRenderer } from './chromiumRenderer';
import { nodeArchiver } from './nodeArchiver';
import { nodeCrypto } from './nodeCrypto';
import { createNodeFileStore } from './nodeFileStore';
import { createSharpImageResizer } from './sharpImageResizer';
import { sqliteDriver } from './sqliteDriver';

export interface NodeServices extends AppServices {
  audioPlayer: FakeAudioPlayer;
  audioRecorder: FakeAudioRecorder;
  biometrics: FakeBiometrics;
  lifecycle: FakeLifecycle;
  permissions: FakePermissions;
  pickers: FakePickers;
  shareSheet: FakeShareSheet;
}

/** Services for tests, benchmarks and the report command: real storage, scripted hardware. */
export function createNodeServices(
  rootDirectory: string,
  renderer: ChromiumRenderer,
): NodeServices {
  const fileStore = createNodeFileStore(rootDirectory);
  return {
    archiver: { ...nodeArchiver },
    audioPlayer: createFakeAudioPlayer(),
    audioRecorder: createFakeAudioRecorder(),
    biometrics: createFakeBiometrics(),
    clock: { now: Date.now },
    crypto: { ...nodeCrypto },
    databaseDriver: { ...sqliteDriver },
    fileStore,
    haptics: { playFeedback: () => undefined },
    htmlPrinter: createChromiumPrinter(renderer, fileStore.cacheDirectory),
    imageResizer: createSharpImageResizer(fileStore.cacheDirectory),
    keepAwake: { setEnabled: () => undefined },
    lifecycle: createFakeLifecycle(),
    locale: { languageTag: 'en-US', countryCode: 'US', uses24HourClock: false },
    permissions: createFakePermissions(),
    pickers: createFakePickers(fileStore),
    secretStore: createFakeSecretStore(),
    shareSheet: createFakeShareSheet(fileStore),
    views: fakeViews,
  };
}
