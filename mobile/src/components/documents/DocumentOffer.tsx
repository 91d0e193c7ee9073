import type { Stop } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { Button } from '../common';
import { DocumentForm } from './DocumentForm';

/** Offers to photograph the papers of a stop. */
export function DocumentOffer({ activity }: { activity: Stop['activities'][number] }): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" icon="camera-outline" label={t('documents.add')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DocumentForm
          driverId={user.id}
          initialType={activity === 'loading' ? 'bill_of_lading' : 'proof_of_delivery'}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
