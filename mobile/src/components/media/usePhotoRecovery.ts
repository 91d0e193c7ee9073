import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';
import { recoverPhoto } from '../../lib/media/photos';
import { runInBackground } from '../../utils/logging';
import { showToast } from '../common';

/** At the app's start, saves a photo that was taken after Android had ended the app, and says so. */
export function usePhotoRecovery(): void {
  const services = useServices();
  useEffect(() => {
    const { adapters, i18n } = services;
    const recoverAndReport = async (): Promise<void> => {
      if (await recoverPhoto(services)) showToast(i18n.t('photos.recovered'));
    };
    runInBackground(adapters.logger, 'recovering a photo', recoverAndReport());
  }, [services]);
}
