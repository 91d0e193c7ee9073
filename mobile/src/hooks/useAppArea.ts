import { useStore } from 'zustand';
import { selectAppArea, type AppArea } from '../lib/navigation/appArea';
import { useServices } from './useServices';

export function useAppArea(): AppArea {
  const { session } = useServices();
  return useStore(session.store, (state) => selectAppArea({ ...state, role: state.account?.user.role }));
}
