import type { SupportingDocument } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListedDocument } from '../../hooks/useDocuments';
import { ListCard } from '../common';
import { DocumentRow } from './DocumentRow';
import { DocumentSheet } from './DocumentSheet';

/** Renders nothing without documents. */
export function DocumentCard({ documents }: { documents: ListedDocument[] }): ReactNode {
  const { t } = useTranslation();
  const [openDocument, setOpenDocument] = useState<SupportingDocument | null>(null);
  return (
    <>
      {documents.length > 0 && (
        <ListCard title={t('documents.title')}>
          {documents.map((document) => (
            <DocumentRow key={document.id} document={document} onPress={() => setOpenDocument(document)} />
          ))}
        </ListCard>
      )}
      {openDocument && <DocumentSheet document={openDocument} onClose={() => setOpenDocument(null)} />}
    </>
  );
}
