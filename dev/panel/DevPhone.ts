import type { AppServices } from '@dutyline/mobile/src/lib/appServices';
import type { Simulation } from '../stand-ins/Simulation';

export interface DevPhone {
  simulation: Simulation;
  services: AppServices;
}
