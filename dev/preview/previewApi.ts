import { LifecycleState } from '../../src/types/services/system';
import { FakeLifecycle } from '../../test/fakes/fakeLifecycle';
import { DeviceSettings, saveDeviceSettings } from '../browser/deviceSettings';
import { clearFaults, Fault, injectFault } from '../browser/faults';
import { sendIncomingFiles } from '../browser/fileInputPickers';
import { invalidateBiometricCredential } from '../browser/simulatedBiometrics';
import { applyTextSize, startTextSizeEmulation } from './textSize';

/** Controls the simulated phone. The panel beside the frame and the Chromium tests both call it. */
export interface PreviewApi {
  setDeviceSettings(changes: Partial<DeviceSettings>): void;
  setLifecycleState(state: LifecycleState): void;
  enrollNewBiometric(): void;
  sendIncomingFiles(files: File[]): void;
  injectFault(fault: Fault): void;
  clearFaults(): void;
}

declare global {
  interface Window {
    preview: PreviewApi;
  }
}

export function installPreviewApi(lifecycle: FakeLifecycle): void {
  startTextSizeEmulation();
  window.preview = {
    setDeviceSettings(changes) {
      saveDeviceSettings(changes);
      applyTextSize();
    },
    setLifecycleState: lifecycle.emitState,
    enrollNewBiometric: invalidateBiometricCredential,
    sendIncomingFiles,
    injectFault,
    clearFaults,
  };
}
