import { randomUUID } from 'expo-crypto';

// ical-generator calls `crypto.randomUUID`, and Hermes has no `crypto`.
if (!globalThis.crypto) Object.assign(globalThis, { crypto: { randomUUID } });
