import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

// 49 CFR 395 Appendix A 4.3.1.2: in motion from 5 mph, and stopped after 3 s at 0 mph.
export const MOTION_THRESHOLD_MPH = 5;
export const STOP_THRESHOLD_MS = 3 * SECOND_MS;

// 4.4.1.2: after 5 minutes stopped the ELD asks for a status, and 1 minute later it records ON.
export const STOP_PROMPT_MS = 5 * MINUTE_MS;
export const STOP_DEADLINE_MS = 6 * MINUTE_MS;

// 4.5.1.2: an intermediate event follows an hour in motion without any other event.
export const INTERMEDIATE_INTERVAL_MS = HOUR_MS;

// 4.6.1.4: a position stays valid for 5 miles of driving.
export const MAX_MILES_SINCE_FIX = 5;

// 4.6.1.7: the first failed self-test is a diagnostic, and three more make it a malfunction.
export const TRANSFER_MALFUNCTION_FAILURE_COUNT = 4;

/** After this long without a speed, engine data counts as lost. */
export const SAMPLE_TIMEOUT_MS = 30 * SECOND_MS;

/** A stopped vehicle whose unit reports no values for this long has its ignition off. */
export const SILENT_BUS_MS = 15 * SECOND_MS;

/** Without engine data the distance since a fix is unknown, so the fix is valid only for this long. */
export const MAX_FIX_AGE_MS = 2 * MINUTE_MS;

/** Units count engine hours in tenths, so they do not show a shorter shut-down. */
export const ENGINE_HOURS_RESOLUTION_MS = 6 * MINUTE_MS;
/** Converts between miles and driving time where the speed is unknown. */
export const ASSUMED_SPEED_MPH = 55;
