import type { DutyView } from '../duty-tracking/dutyView';

interface BackgroundInputs extends Pick<DutyView, 'isOperatingHere' | 'isEngineOn'> {
  isPaired: boolean;
  isConnected: boolean;
  isTurnedOff: boolean;
}

export interface BackgroundPlan {
  /** The process must stay alive with the screen off. */
  needsService: boolean;
  needsGps: boolean;
}

/** With a paired unit the service runs through every rest, because Android cannot start it from the background. */
export function planBackgroundWork(inputs: BackgroundInputs): BackgroundPlan {
  const needsService = inputs.isOperatingHere || (inputs.isPaired && !inputs.isTurnedOff);
  const canMove = inputs.isOperatingHere || (inputs.isConnected && inputs.isEngineOn);
  return { needsService, needsGps: needsService && canMove };
}
