export { WorklistPage as default } from '../../src/components/findings/WorklistPage';
