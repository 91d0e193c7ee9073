import type { Language } from '@dutyline/core';
import { CHICAGO_TO_MEMPHIS, type Lane } from '../simulators/lanes';

/** An invented driver with a truck and a regular route. */
export interface DriverProfile {
  user: { firstName: string; lastName: string; email: string; licenseState?: string; language?: Language };
  unitNumber: string;
  trailerNumbers: string;
  lane: Lane;
  odometer: number;
  /** How long ago the present shift began. It decides the driver's present status. */
  shiftElapsedHours: number;
}

export const MANAGER_EMAIL = 'dana@prairie.example';

export const MARIA: DriverProfile = {
  user: { firstName: 'Maria', lastName: 'Rivera', email: 'maria@prairie.example' },
  unitNumber: '204',
  trailerNumbers: 'TR88',
  lane: CHICAGO_TO_MEMPHIS,
  odometer: 120_468,
  shiftElapsedHours: 8,
};

export const HARJIT: DriverProfile = {
  user: { firstName: 'Harjit', lastName: 'Gill', email: 'harjit@prairie.example', licenseState: 'IN' },
  unitNumber: '117',
  trailerNumbers: 'TR91',
  lane: ['Joliet', 'Davenport', 'DesMoines', 'Omaha'],
  odometer: 342_870,
  shiftElapsedHours: 2.5,
};

export const PAVEL: DriverProfile = {
  user: { firstName: 'Pavel', lastName: 'Sokolov', email: 'pavel@prairie.example' },
  unitNumber: '152',
  trailerNumbers: 'RF12',
  lane: ['Chicago', 'Rockford', 'Madison', 'EauClaire', 'Minneapolis'],
  odometer: 268_410,
  shiftElapsedHours: 15,
};

export const LUC: DriverProfile = {
  user: { firstName: 'Luc', lastName: 'Tremblay', email: 'luc@prairie.example', licenseState: 'MO' },
  unitNumber: '231',
  trailerNumbers: 'TR40',
  lane: ['Columbus', 'Indianapolis', 'Effingham', 'StLouis', 'KansasCity'],
  odometer: 178_950,
  shiftElapsedHours: 21,
};

export const TASHA: DriverProfile = {
  user: { firstName: 'Tasha', lastName: 'Greene', email: 'tasha@prairie.example', licenseState: 'KY' },
  unitNumber: '310',
  trailerNumbers: 'TR57',
  lane: ['Gary', 'Indianapolis', 'Louisville', 'Nashville'],
  odometer: 151_300,
  shiftElapsedHours: 6,
};

export const OWNER_OPERATOR: DriverProfile = {
  user: { firstName: 'Sam', lastName: 'Whitaker', email: 'sam@whitaker.example', licenseState: 'TX' },
  unitNumber: '7',
  trailerNumbers: 'FB1',
  lane: ['Dallas', 'OklahomaCity', 'Wichita', 'KansasCity'],
  odometer: 512_640,
  shiftElapsedHours: 23,
};
