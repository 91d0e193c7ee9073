import { documentRoutes, supportingDocumentSchema, type SupportingDocument } from '@dutyline/core';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeButtonRow, FilterButton, SearchField } from '../../src/components/common';
import { DocumentForm } from '../../src/components/documents/DocumentForm';
import { DocumentsPage } from '../../src/components/documents/DocumentsPage';
import { mergeDocuments } from '../../src/hooks/useDocuments';
import { useDriverOptions } from '../../src/hooks/useNames';
import { useOwnRecords } from '../../src/hooks/useOwnRecords';
import { usePagedServerQuery } from '../../src/hooks/useServerQuery';

export default function ManagerDocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const driverOptions = useDriverOptions();
  const [searchText, setSearchText] = useState('');
  const [driverId, setDriverId] = useState<string>();
  const [type, setType] = useState<SupportingDocument['type']>();
  const search = useDeferredValue(searchText);
  const query = usePagedServerQuery(documentRoutes.list, (offset) => ({ query: { search, driverId, type, offset } }));
  const unsentDocuments = useOwnRecords('document').data?.filter(({ syncState }) => syncState !== 'synced') ?? [];
  const allOption = { value: undefined, label: t('map.filters.all') };
  const typeOptions = supportingDocumentSchema.shape.type.options.map((value) => ({
    value,
    label: t(`documents.types.${value}`),
  }));

  const filters = (
    <>
      <SearchField label={t('documents.search')} value={searchText} onChange={setSearchText} />
      <BadgeButtonRow>
        <FilterButton<typeof type>
          label={t('findings.kind')}
          options={[allOption, ...typeOptions]}
          value={type}
          onChange={setType}
        />
        {driverOptions.length > 1 && (
          <FilterButton
            label={t('roles.driver')}
            options={[allOption, ...driverOptions]}
            value={driverId}
            onChange={setDriverId}
          />
        )}
      </BadgeButtonRow>
    </>
  );
  return (
    <DocumentsPage
      query={{ ...query, data: query.data && mergeDocuments(query.data, unsentDocuments) }}
      filters={filters}
      renderForm={(onClose) => <DocumentForm onClose={onClose} />}
    />
  );
}
