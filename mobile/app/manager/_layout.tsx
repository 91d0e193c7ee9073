export { SignedInStack as default } from '../../src/components/app/Navigators';

export const unstable_settings = { anchor: '(tabs)' };
