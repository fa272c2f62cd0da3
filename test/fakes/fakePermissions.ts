import { PermissionName, Permissions } from '../../src/types/services/security';

export interface FakePermissions extends Permissions {
  deniedNames: Set<PermissionName>;
  settingsOpenCount: number;
}

export function createFakePermissions(): FakePermissions {
  const isGranted = async (name: PermissionName) => !permissions.deniedNames.has(name);
  const permissions: FakePermissions = {
    deniedNames: new Set(),
    settingsOpenCount: 0,
    isGranted,
    requestPermission: isGranted,
    async openSystemSettings() {
      permissions.settingsOpenCount += 1;
    },
  };
  return permissions;
}
