import { RefusalError } from '@dutyline/core';

/** Runs a rule for display: its RefusalError is returned instead of thrown. */
export function catchRefusal<Result>(applyRule: () => Result): { result?: Result; refusal?: RefusalError } {
  try {
    return { result: applyRule() };
  } catch (error) {
    if (error instanceof RefusalError) return { refusal: error };
    throw error;
  }
}
