// uuid and pdf-lib call crypto.getRandomValues.
import 'react-native-get-random-values';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Hermes has no TextDecoder, which pdf-lib and exifreader construct.
if (!('TextDecoder' in globalThis)) {
  Object.assign(globalThis, { TextDecoder });
}
