import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { COLOR, CORNER } from '../../constants/theme';
import { MEDIA_RETRY_INTERVAL_MS, useMediaSource } from '../../hooks/useMedia';
import { Badge, Button, ModalSheet, Touchable } from '../common';

export const THUMBNAIL_SIZE = 72;

/** A photo that opens in a viewer. */
export function PhotoThumbnail({ photoKey, onRemove }: { photoKey: string; onRemove?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { data, isError } = useMediaSource(photoKey);
  // Android sends the Authorization header only for a source in an array.
  const source = data && Platform.OS === 'android' ? [data] : data;
  const { height } = useWindowDimensions();
  const [hasFailed, setHasFailed] = useState(false);
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    if (!hasFailed) return;
    const timer = setTimeout(() => setHasFailed(false), MEDIA_RETRY_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [hasFailed]);
  if (isError || hasFailed) return <Badge icon="image-outline" label={t('photos.pending')} />;

  return (
    <>
      <Touchable aria-label={t('photos.view')} onPress={() => setIsOpen(true)}>
        <Image source={source} onError={() => setHasFailed(true)} style={styles.thumbnail} />
      </Touchable>
      {isOpen && (
        <ModalSheet
          title={t('photos.title')}
          onClose={() => setIsOpen(false)}
          footer={onRemove && <Button variant="destructive" label={t('photos.remove')} onPress={onRemove} />}
        >
          <Image source={source} resizeMode="contain" aria-label={t('photos.title')} style={{ height: height * 0.6 }} />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: CORNER.control,
    backgroundColor: COLOR.raised,
  },
});
