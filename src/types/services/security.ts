export interface CryptoProvider {
  /** Returns `byteCount` random bytes in lowercase hexadecimal. */
  createRandomHex(byteCount: number): string;
  /** Returns 32 bytes of PBKDF2-HMAC-SHA256 over the UTF-8 `secret`, in lowercase hexadecimal. */
  deriveKey(options: { secret: string; saltHex: string; iterationCount: number }): Promise<string>;
}

export type BiometricKind = 'faceId' | 'touchId' | 'generic';

export type BiometricSensor =
  | { status: 'available'; kind: BiometricKind }
  /** `lockedOut` is temporary, after too many failed scans. */
  | { status: 'lockedOut' | 'unavailable' };

/** `invalidated` means that the enrolled faces or fingers changed since `createCredential`. */
export type BiometricResult = 'success' | 'failed' | 'invalidated';

export interface Biometrics {
  getSensor(): Promise<BiometricSensor>;
  /** Binds a credential to the faces and fingers that are enrolled now. */
  createCredential(): Promise<void>;
  deleteCredential(): Promise<void>;
  /** Never accepts the phone's passcode. */
  authenticate(promptMessage: string): Promise<BiometricResult>;
}

export type PermissionName = 'camera' | 'microphone';

export interface Permissions {
  /** Never shows a dialog. */
  isGranted(name: PermissionName): Promise<boolean>;
  /** Shows the system dialog if the system still offers it. Resolves true when granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}
