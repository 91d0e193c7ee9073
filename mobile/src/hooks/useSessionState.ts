import { useStore } from 'zustand';
import type { SessionState } from '../lib/session/sessionState';
import { useServices } from './useServices';

export function useSessionState(): SessionState {
  return useStore(useServices().session.store);
}
