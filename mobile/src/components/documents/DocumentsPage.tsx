import { documentRoutes, type SupportingDocument } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQueryState } from '../../hooks/types';
import { useCanCall } from '../../hooks/useAccess';
import type { ListedDocument } from '../../hooks/useDocuments';
import { Button, PagedRecordList, ScreenLayout } from '../common';
import { DocumentRow } from './DocumentRow';
import { DocumentSheet } from './DocumentSheet';

interface DocumentsPageProps {
  query: PagedQueryState<ListedDocument>;
  filters?: ReactNode;
  renderForm: (onClose: () => void) => ReactNode;
}

export function DocumentsPage({ query, filters, renderForm }: DocumentsPageProps): ReactNode {
  const { t } = useTranslation();
  const canCall = useCanCall();
  const canSave = canCall(documentRoutes.save);
  const [isAdding, setIsAdding] = useState(false);
  const [openDocument, setOpenDocument] = useState<SupportingDocument | null>(null);
  return (
    <ScreenLayout
      scrolls={false}
      title={t('documents.title')}
      footer={canSave && <Button icon="camera-outline" label={t('documents.add')} onPress={() => setIsAdding(true)} />}
    >
      {filters}
      <PagedRecordList
        query={query}
        getKey={({ id }) => id}
        renderRow={(document) => <DocumentRow document={document} onPress={() => setOpenDocument(document)} />}
        emptyState={{ icon: 'document-text-outline', title: t('documents.empty'), text: t('documents.emptyText') }}
      />
      {isAdding && renderForm(() => setIsAdding(false))}
      {openDocument && <DocumentSheet document={openDocument} onClose={() => setOpenDocument(null)} />}
    </ScreenLayout>
  );
}
