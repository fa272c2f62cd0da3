import { z } from 'zod';

const STORAGE_KEY = 'deviceSettings';

export const biometricsSettingSchema = z.enum(['none', 'enrolled', 'failing', 'lockedOut']);

const deviceSettingsSchema = z.object({
  biometrics: biometricsSettingSchema.default('enrolled'),
  arePermissionsDenied: z.boolean().default(false),
  isStorageFull: z.boolean().default(false),
  isTextLarge: z.boolean().default(false),
});

/** The state of the simulated phone. It survives a reload. */
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export function getDeviceSettings(): DeviceSettings {
  return deviceSettingsSchema.parse(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
}

export function saveDeviceSettings(changes: Partial<DeviceSettings>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getDeviceSettings(), ...changes }));
}
