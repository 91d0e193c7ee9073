import type { ReactNode } from 'react';
import { DocumentForm } from '../../src/components/documents/DocumentForm';
import { DocumentsPage } from '../../src/components/documents/DocumentsPage';
import { EntryGuard } from '../../src/components/status/EntryGuard';
import { useAccount } from '../../src/hooks/useAccount';
import { useOwnDocuments } from '../../src/hooks/useDocuments';

export default function DriverDocumentsScreen(): ReactNode {
  const { user } = useAccount();
  return (
    <DocumentsPage
      query={useOwnDocuments()}
      renderForm={(onClose) => (
        <EntryGuard onCancel={onClose}>
          <DocumentForm driverId={user.id} onClose={onClose} />
        </EntryGuard>
      )}
    />
  );
}
