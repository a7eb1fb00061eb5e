import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js';

// A bare JavaScriptCore context has the ECMAScript built-ins only.
Object.assign(globalThis, { TextDecoder, TextEncoder });
