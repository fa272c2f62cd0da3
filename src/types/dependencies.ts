import { Database } from './database';
import { JobRunner } from './jobs';
import { Archiver } from './services/archive';
import { AudioPlayer, AudioRecorder } from './services/audio';
import { ImageResizer, Pickers, ShareSheet } from './services/media';
import { HtmlPrinter } from './services/printer';
import { Biometrics, CryptoProvider, Permissions } from './services/security';
import { DatabaseDriver, FileStore, SecretStore } from './services/storage';
import { Clock, Haptics, KeepAwake, Lifecycle, LocaleSettings } from './services/system';
import { NativeViews } from './services/views';

/** Everything that the app needs from its platform. The entry point passes it to `App`. */
export interface AppServices {
  archiver: Archiver;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  biometrics: Biometrics;
  clock: Clock;
  crypto: CryptoProvider;
  databaseDriver: DatabaseDriver;
  fileStore: FileStore;
  haptics: Haptics;
  htmlPrinter: HtmlPrinter;
  imageResizer: ImageResizer;
  keepAwake: KeepAwake;
  lifecycle: Lifecycle;
  locale: LocaleSettings;
  permissions: Permissions;
  pickers: Pickers;
  secretStore: SecretStore;
  shareSheet: ShareSheet;
  views: NativeViews;
}

/** What use cases receive once the database is open. */
export interface AppDependencies extends AppServices {
  database: Database;
  jobRunner: JobRunner;
}
