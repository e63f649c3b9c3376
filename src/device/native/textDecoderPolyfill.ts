import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

// Hermes has `TextEncoder` but no `TextDecoder`. This build decodes UTF-8 only.
Object.assign(globalThis, { TextDecoder });
