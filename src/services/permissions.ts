import { Platform } from 'react-native';
import {
  check,
  openSettings,
  Permission,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import { PermissionName, Permissions } from '../types/services/security';

function getPermission(name: PermissionName): Permission {
  const platformPermissions =
    Platform.OS === 'ios'
      ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
      : { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };
  return platformPermissions[name];
}

export const permissions: Permissions = {
  isGranted: async name => (await check(getPermission(name))) === RESULTS.GRANTED,
  requestPermission: async name => (await request(getPermission(name))) === RESULTS.GRANTED,
  openSystemSettings: () => openSettings('application'),
};
