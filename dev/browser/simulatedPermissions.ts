import { Permissions } from '../../src/types/services/security';
import { FakeLifecycle } from '../../test/fakes/fakeLifecycle';
import { getDeviceSettings, saveDeviceSettings } from './deviceSettings';

async function isGranted(): Promise<boolean> {
  return !getDeviceSettings().arePermissionsDenied;
}

export function createSimulatedPermissions(lifecycle: FakeLifecycle): Permissions {
  return {
    isGranted,
    requestPermission: isGranted,
    /** Simulates a user who grants the permission in the system settings and returns. */
    async openSystemSettings() {
      lifecycle.emitState('background');
      saveDeviceSettings({ arePermissionsDenied: false });
      lifecycle.emitState('active');
    },
  };
}
