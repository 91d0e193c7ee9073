import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { PhotoSource } from '../../adapters/types';
import { COLOR, CORNER } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePendingPhotoKeys } from '../../hooks/useMedia';
import { usePermissionRequest } from '../../hooks/usePermission';
import type { PendingInputTracker } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';
import { addPhoto, storedCapture } from '../../lib/media/photos';
import { runInBackground } from '../../utils/logging';
import { ConfirmSheet, ErrorNotice, Icon, LabelledField, Row, Touchable } from '../common';
import { PhotoThumbnail, THUMBNAIL_SIZE } from './PhotoThumbnail';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'images-outline' } as const;

interface PhotoFieldProps {
  form: PendingInputTracker;
  /** A photo that outlives the app returns to the form with this name. */
  formName: string;
  photoKeys: string[];
  maxCount: number;
  errorCode?: string;
  onChange: (photoKeys: string[]) => void;
}

export function PhotoField({ form, formName, photoKeys, maxCount, errorCode, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { adapters } = services;
  const userId = useAccount().user.id;
  const pendingKeys = usePendingPhotoKeys();
  const requestPermission = usePermissionRequest();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const attachPhoto = async (source: PhotoSource): Promise<void> => {
    const key = await addPhoto(services, source, { userId, formName });
    if (key) onChange([...photoKeys, key]);
  };
  const capture = useAsyncAction(async (source: PhotoSource) => {
    const needsPermission = source === 'camera' && (await adapters.permissions.camera.getStatus()) !== 'granted';
    if (needsPermission && (await requestPermission('camera')) !== 'granted') return setIsCameraDenied(true);
    await form.trackPendingInput(attachPhoto(source));
  });

  const [interrupted, saveInterrupted] = useStoredValue(storedCapture);
  const recoveredKey = interrupted?.userId === userId && interrupted.formName === formName ? interrupted.key : null;
  const attachRecoveredPhoto = useEffectEvent((key: string) => {
    if (!photoKeys.includes(key)) onChange([...photoKeys, key].slice(-maxCount));
    runInBackground(adapters.logger, 'clearing the recovered photo', saveInterrupted(null));
  });
  useEffect(() => {
    if (recoveredKey) attachRecoveredPhoto(recoveredKey);
  }, [recoveredKey]);

  const removePhoto = (key: string): void => {
    onChange(photoKeys.filter((otherKey) => otherKey !== key));
    if (!pendingKeys.includes(key)) adapters.photoFiles.deletePhoto(key);
  };

  return (
    <LabelledField
      errorCode={errorCode}
      label={maxCount > 1 ? t('photos.count', { photoCount: photoKeys.length, maxCount }) : t('photos.title')}
    >
      <ErrorNotice error={capture.error} />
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
              {capture.isRunning ? (
                <ActivityIndicator color={COLOR.accent} />
              ) : (
                <Icon name={SOURCE_ICONS[source]} color={COLOR.accent} />
              )}
            </Touchable>
          ))}
      </Row>
      {isCameraDenied && (
        <ConfirmSheet
          title={t('photos.cameraOff')}
          text={t('permissions.camera.denied')}
          confirmLabel={t('permissions.openSettings')}
          cancelLabel={t('photos.continueWithout')}
          onConfirm={() => adapters.system.openSettings()}
          onClose={() => setIsCameraDenied(false)}
        />
      )}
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
