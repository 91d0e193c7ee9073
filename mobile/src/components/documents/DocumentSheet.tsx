import { documentRoutes, type SupportingDocument } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanCall } from '../../hooks/useAccess';
import { useAccount } from '../../hooks/useAccount';
import { useAppArea } from '../../hooks/useAppArea';
import { useServices } from '../../hooks/useServices';
import { withdrawDocument } from '../../lib/documents/documentActions';
import { Button, DeleteButton, ListCard, ModalSheet, Row } from '../common';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import { DocumentForm } from './DocumentForm';
import { DocumentRow } from './DocumentRow';

export function DocumentSheet({ document, onClose }: { document: SupportingDocument; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { user } = useAccount();
  const canCall = useCanCall();
  const canSave = canCall(documentRoutes.save);
  const area = useAppArea();
  const [isCorrecting, setIsCorrecting] = useState(false);
  if (isCorrecting)
    return <DocumentForm driverId={area === 'manager' ? undefined : user.id} previous={document} onClose={onClose} />;
  return (
    <ModalSheet title={t(`documents.types.${document.type}`)} onClose={onClose}>
      <ListCard>
        <DocumentRow document={document} />
      </ListCard>
      <Row wraps>
        {document.photoKeys.map((key) => (
          <PhotoThumbnail key={key} photoKey={key} />
        ))}
      </Row>
      {canSave && area !== 'inspection' && document.type !== 'fuel' && (
        <>
          <Button variant="secondary" label={t('documents.correct')} onPress={() => setIsCorrecting(true)} />
          <DeleteButton
            title={t('documents.deleteTitle')}
            text={t('documents.deleteText')}
            onDelete={() => withdrawDocument(services, user.id, document).then(onClose)}
          />
        </>
      )}
    </ModalSheet>
  );
}
