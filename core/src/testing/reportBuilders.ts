import { buildLogSettings, TEST_COMPANY, TEST_DRIVER } from './logBuilders';

export const REPORT_DRIVER = {
  ...TEST_DRIVER,
  firstName: 'Maria',
  lastName: 'Rivera',
  licenseState: 'IL',
  licenseNumber: 'R16254870391',
  exemptFlag: false,
  supportUsername: null,
};
export const REPORT_CO_DRIVER = {
  id: '00000000-0000-4000-8000-000000000011',
  eldUsername: 'hgill',
  firstName: 'Harjit',
  lastName: 'Gill',
  supportUsername: null,
};
export const REPORT_MANAGER = {
  id: '00000000-0000-4000-8000-000000000012',
  eldUsername: 'dokafor',
  firstName: 'Dana',
  lastName: 'Okafor',
  supportUsername: 'dokafor',
};
export const REPORT_TRUCKS = [
  { id: '00000000-0000-4000-8000-000000000021', unitNumber: '204', vin: '1XXEXAMP8LE000123' },
  { id: '00000000-0000-4000-8000-000000000022', unitNumber: '305', vin: '1XXEXAMPXLE000124' },
];

export function buildFileInput(fields) {
  return {
    driver: REPORT_DRIVER,
    company: TEST_COMPANY,
    settings: buildLogSettings({}, fields.company),
    users: [REPORT_DRIVER, REPORT_CO_DRIVER, REPORT_MANAGER],
    events: [],
    vehicleEvents: [],
    firstDate: '2027-01-04',
    lastDate: '2027-01-08',
    comment: '',
    nowMs: Date.parse('2027-01-08T18:00Z'),
    registration: { registrationId: 'ZZ99', identifier: 'EXMP01' },
    signRecords: () => 'A'.repeat(20),
    ...fields,
  };
}
