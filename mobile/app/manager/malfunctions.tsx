export { MalfunctionsPage as default } from '../../src/components/eld/MalfunctionsPage';
