import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MediaSource } from '../../adapters/types';
import { COLOR, CORNER } from '../../constants/theme';

export function NativeVideoPlayer({ source }: { source: MediaSource }): ReactNode {
  return <VideoView player={useVideoPlayer(source)} nativeControls contentFit="contain" style={styles.video} />;
}

const styles = StyleSheet.create({
  video: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: CORNER.card,
    overflow: 'hidden',
    backgroundColor: COLOR.card,
  },
});
