/* Mocks react-native-quick-base64. */
export const fromByteArray = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64');
export const toByteArray = (base64: string) => new Uint8Array(Buffer.from(base64, 'base64'));
