export { ManagerViolationsPage as default } from '../../src/components/violations/ManagerViolationsPage';
