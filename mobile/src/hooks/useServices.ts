import { createContext, useContext } from 'react';
import type { AppServices } from '../lib/appServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called inside AppProviders');
  return services;
}
