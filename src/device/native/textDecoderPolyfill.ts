import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

// Hermes has `TextEncoder` but no `TextDecoder`.
Object.assign(globalThis, { TextDecoder });
