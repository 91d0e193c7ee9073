import { useStore } from 'zustand';
import { getAppArea, type AppArea } from '../lib/navigation/appArea';
import { useServices } from './useServices';

export function useAppArea(): AppArea {
  const { session } = useServices();
  return useStore(session.store, (state) => getAppArea({ ...state, role: state.account?.user.role }));
}
