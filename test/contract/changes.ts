import type { Entity } from '../../src/domain/records';
import type { PendingWrite } from '../../src/lib/api/types';
import { buildWrite } from '../factories';

// Both are in the past. The factories' default `updatedAt` lies between them.
export const EARLIER = '2025-01-03T06:00:00.000Z';
export const LATER = '2025-01-05T06:00:00.000Z';

export function buildDelete(entity: Entity, id: string, updatedAt = LATER): PendingWrite {
  return buildWrite(entity, { id, updatedAt }, 'delete');
}

export function toChange({ entity, op, payload }: PendingWrite) {
  return { entity, op, payload };
}
