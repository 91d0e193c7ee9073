import type { Position } from '@dutyline/core';
import type { Generated } from 'kysely';

export interface StoredPosition extends Position {
  driverId: string | null;
  /** A wired tracker's odometer need not agree with the engine's. */
  isFromTracker: boolean;
}

export interface PositionTable extends StoredPosition {
  isImplausible: Generated<boolean>;
}
