import { trailerRoutes } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TrailerForm } from '../../../src/components/assets/TrailerForm';
import { useMutationSender } from '../../../src/hooks/useServerQuery';
import { useServices } from '../../../src/hooks/useServices';

export default function NewTrailerScreen(): ReactNode {
  const { t } = useTranslation();
  const sendMutation = useMutationSender();
  const [id] = useState(useServices().adapters.createUuid);
  return (
    <TrailerForm
      title={t('trailers.add')}
      defaultValues={{ unitNumber: '', vin: '', plate: '', description: '' }}
      onSave={(fields) => sendMutation(trailerRoutes.create, { body: { ...fields, id } })}
    />
  );
}
