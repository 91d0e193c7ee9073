import { Linking } from 'react-native';
import { nativeSystemActions } from './systemActions';

it('removes formatting from a dialled number', async () => {
  await nativeSystemActions.dialNumber('+1 (312) 555-0142');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+13125550142');
});
