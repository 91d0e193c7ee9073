export { UnassignedDrivingPage as default } from '../../src/components/unassigned/UnassignedDrivingPage';
