import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { NativeVideoPlayer } from './NativeVideoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

it('passes the authorization header to the player', () => {
  const source = { uri: 'https://api.example.invalid/media/clip', headers: { Authorization: 'Bearer jwt' } };

  render(<NativeVideoPlayer source={source} />);

  expect(useVideoPlayer).toHaveBeenCalledWith(source);
});
