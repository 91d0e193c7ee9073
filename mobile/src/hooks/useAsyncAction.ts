import { useRef, useState } from 'react';
import { useServices } from './useServices';

export interface AsyncAction<Parameters extends unknown[] = []> {
  /** Ignored while an earlier call is running. */
  run: (...parameters: Parameters) => void;
  isRunning: boolean;
  /** The failure of the last call, or null. */
  error: unknown;
}

export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): AsyncAction<Parameters> {
  const { logger } = useServices().adapters;
  // A ref, because a second tap can arrive before the render that disables the control.
  const isRunningRef = useRef(false);
  const [state, setState] = useState<Omit<AsyncAction, 'run'>>({ isRunning: false, error: null });

  const runAction = async (...parameters: Parameters): Promise<void> => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await action(...parameters);
      setState({ isRunning: false, error: null });
    } catch (error) {
      logger.logError('an action failed', error);
      setState({ isRunning: false, error });
    }
    isRunningRef.current = false;
  };
  return { ...state, run: (...parameters) => void runAction(...parameters) };
}
