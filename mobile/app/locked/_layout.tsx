export { SignedInStack as default } from '../../src/components/app/Navigators';
