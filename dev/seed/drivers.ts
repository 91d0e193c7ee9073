import type { Language } from '@dutyline/core';
import { CHICAGO_TO_MEMPHIS, type Lane } from '../simulators/lanes';

/** An invented driver with a truck and a regular route. */
export interface DriverProfile {
  user: { firstName: string; lastName: string; email: string; licenseState?: string; language?: Language };
  unitNumber: string;
  trailerNumbers: string;
  lane: Lane;
  initialOdometer: number;
  /** How long ago the present shift began. It decides the driver's present status. */
  shiftElapsedHours: number;
}

export const MANAGER_EMAIL = 'dana@prairie.example';

export const CARRIER_DRIVERS: DriverProfile[] = [
  {
    user: { firstName: 'Maria', lastName: 'Rivera', email: 'maria@prairie.example' },
    unitNumber: '204',
    trailerNumbers: 'TR88',
    lane: CHICAGO_TO_MEMPHIS,
    initialOdometer: 115_200,
    shiftElapsedHours: 8,
  },
  {
    user: { firstName: 'Harjit', lastName: 'Gill', email: 'harjit@prairie.example', licenseState: 'IN' },
    unitNumber: '117',
    trailerNumbers: 'TR91',
    lane: ['Joliet', 'Davenport', 'DesMoines', 'Omaha'],
    initialOdometer: 342_870,
    shiftElapsedHours: 2.5,
  },
  {
    user: { firstName: 'Pavel', lastName: 'Sokolov', email: 'pavel@prairie.example' },
    unitNumber: '152',
    trailerNumbers: 'RF12',
    lane: ['Chicago', 'Rockford', 'Madison', 'EauClaire', 'Minneapolis'],
    initialOdometer: 268_410,
    shiftElapsedHours: 15,
  },
  {
    user: { firstName: 'Luc', lastName: 'Tremblay', email: 'luc@prairie.example', licenseState: 'MO' },
    unitNumber: '231',
    trailerNumbers: 'TR40',
    lane: ['Columbus', 'Indianapolis', 'Effingham', 'StLouis', 'KansasCity'],
    initialOdometer: 78_950,
    shiftElapsedHours: 21,
  },
  {
    user: { firstName: 'Tasha', lastName: 'Greene', email: 'tasha@prairie.example', licenseState: 'KY' },
    unitNumber: '310',
    trailerNumbers: 'TR57',
    lane: ['Gary', 'Indianapolis', 'Louisville', 'Nashville'],
    initialOdometer: 51_300,
    shiftElapsedHours: 6,
  },
];

export const OWNER_OPERATOR: DriverProfile = {
  user: { firstName: 'Sam', lastName: 'Whitaker', email: 'sam@whitaker.example', licenseState: 'TX' },
  unitNumber: '7',
  trailerNumbers: 'FB1',
  lane: ['Dallas', 'OklahomaCity', 'Wichita', 'KansasCity'],
  initialOdometer: 512_640,
  shiftElapsedHours: 23,
};
