import { applyEngineOutage, applySampleTimeout, trackLoggedMove } from './dataGaps';
import { completeLogouts } from './driverRules';
import { applyStopDeadlines } from './statusRules';
import type { Transition } from './transition';

/** Applies the deadlines that have passed, and dates each event at its deadline. */
export function applyDeadlines(transition: Transition): void {
  applySampleTimeout(transition);
  applyStopDeadlines(transition);
  applyEngineOutage(transition);
  trackLoggedMove(transition);
  completeLogouts(transition);
}
