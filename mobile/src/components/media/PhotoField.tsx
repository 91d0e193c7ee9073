import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PhotoSource } from '../../adapters/types';
import { COLOR, CORNER } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePendingPhotoKeys } from '../../hooks/useMedia';
import { useServices } from '../../hooks/useServices';
import { addPhoto } from '../../lib/media/photos';
import { ErrorNotice, Icon, LabelledField, PermissionNotice, Row, Touchable } from '../common';
import { PhotoThumbnail, THUMBNAIL_SIZE } from './PhotoThumbnail';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'images-outline' } as const;

interface PhotoFieldProps {
  photoKeys: string[];
  maxCount: number;
  onChange: (photoKeys: string[]) => void;
}

export function PhotoField({ photoKeys, maxCount, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const { adapters } = useServices();
  const pendingKeys = usePendingPhotoKeys();
  const [needsPermission, setNeedsPermission] = useState(false);

  const capture = useAsyncAction(async (source: PhotoSource) => {
    if (source === 'camera' && (await adapters.permissions.camera.getStatus()) !== 'granted')
      return setNeedsPermission(true);
    const key = await addPhoto(adapters, source);
    if (key) onChange([...photoKeys, key]);
  });
  const removePhoto = (key: string): void => {
    onChange(photoKeys.filter((otherKey) => otherKey !== key));
    if (!pendingKeys.includes(key)) adapters.photoFiles.deletePhoto(key);
  };

  return (
    <LabelledField
      label={maxCount > 1 ? t('photos.count', { photoCount: photoKeys.length, maxCount }) : t('photos.title')}
    >
      <Row wraps>
        {photoKeys.map((key) => (
          <PhotoThumbnail key={key} photoKey={key} onRemove={() => removePhoto(key)} />
        ))}
        {photoKeys.length < maxCount &&
          (['camera', 'library'] as const).map((source) => (
            <Touchable
              key={source}
              aria-label={t(`photos.${source}`)}
              onPress={() => capture.run(source)}
              style={styles.addButton}
            >
              <Icon name={SOURCE_ICONS[source]} color={COLOR.accent} />
            </Touchable>
          ))}
      </Row>
      {needsPermission && <PermissionNotice name="camera" />}
      <ErrorNotice error={capture.error} />
    </LabelledField>
  );
}

const styles = StyleSheet.create({
  addButton: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLOR.stale,
  },
});
