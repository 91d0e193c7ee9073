export { DueServicesPage as default } from '../../src/components/maintenance/DueServicesPage';
