import type { components } from './schema';

type Schemas = components['schemas'];

export type SignInResponse = Schemas['SignInResponse'];
export type PullResponse = Schemas['PullResponse'];
export type Change = PullResponse['changes'][number];
export type PendingWrite = Change & { id: string; queuedAt: string };
export type WriteResult = Schemas['WriteResult'];
export type AssistantRequest = Schemas['AssistantRequest'];
export type Snapshot = Schemas['Snapshot'];
export type ScannedEntry = Schemas['ScannedEntry'];
export type ErrorBody = Schemas['ErrorBody'];
