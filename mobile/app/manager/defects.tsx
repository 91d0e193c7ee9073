export { DefectsPage as default } from '../../src/components/dvir/DefectsPage';
