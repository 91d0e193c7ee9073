import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnDocuments, type ListedDocument } from '../../hooks/useDocuments';
import { EmptyState, ModalSheet, QueryView } from '../common';
import { DocumentCard } from '../documents/DocumentCard';

/** 49 CFR 395.11(g): the driver shows supporting documents when an officer asks. */
export function RoadsideDocumentsSheet({ firstDate, onClose }: { firstDate: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const query = useOwnDocuments();
  const renderDocuments = (allDocuments: ListedDocument[]): ReactNode => {
    const documents = allDocuments.filter(({ date }) => date >= firstDate);
    return documents.length > 0 ? (
      <DocumentCard documents={documents} />
    ) : (
      <EmptyState icon="document-text-outline" title={t('documents.empty')} />
    );
  };
  return (
    <ModalSheet title={t('officer.documents')} onClose={onClose}>
      <QueryView query={query}>{renderDocuments}</QueryView>
    </ModalSheet>
  );
}
