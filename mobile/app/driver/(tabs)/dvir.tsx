import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DiscardSheet, PagedRecordList, Row, ScreenLayout, SplitView } from '../../../src/components/common';
import { UnsafeDefectNotice } from '../../../src/components/defects/UnsafeDefectNotice';
import { DvirRow } from '../../../src/components/dvir/DvirRow';
import { useAccount } from '../../../src/hooks/useAccount';
import { useOwnRecords } from '../../../src/hooks/useOwnRecords';
import { useServices } from '../../../src/hooks/useServices';
import { useStoredValue } from '../../../src/hooks/useStoredValue';
import { getStoredDraft } from '../../../src/lib/dvir/dvirDraft';

function StartButtons(): ReactNode {
  const { t } = useTranslation();
  const { photoFiles } = useServices().adapters;
  const [draft, saveDraft] = useStoredValue(getStoredDraft(useAccount().user.id));
  const [isDiscarding, setIsDiscarding] = useState(false);

  if (!draft) {
    return (
      <Row>
        <Button
          grows
          icon="add"
          label={t('dvir.types.pre')}
          onPress={() => router.push('/driver/dvir-form?type=pre')}
        />
        <Button
          grows
          icon="add"
          variant="secondary"
          label={t('dvir.types.post')}
          onPress={() => router.push('/driver/dvir-form?type=post')}
        />
      </Row>
    );
  }

  const discardDraft = async (): Promise<void> => {
    await saveDraft(null);
    for (const key of draft.photoKeys) photoFiles.deletePhoto(key);
  };
  return (
    <Row>
      <Button grows label={t('dvir.continueDraft')} onPress={() => router.push('/driver/dvir-form')} />
      <Button variant="secondary" label={t('common.discard.confirm')} onPress={() => setIsDiscarding(true)} />
      {isDiscarding && <DiscardSheet onDiscard={discardDraft} onClose={() => setIsDiscarding(false)} />}
    </Row>
  );
}

export default function DvirListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOwnRecords('dvir');
  return (
    <SplitView placeholder={{ icon: 'clipboard-outline', title: t('common.chooseFromList') }}>
      <ScreenLayout isTab scrolls={false} title={t('dvir.title')} footer={<StartButtons />}>
        <UnsafeDefectNotice />
        <PagedRecordList
          query={query}
          getKey={({ id }) => id}
          renderRow={(dvir) => <DvirRow dvir={dvir} syncState={dvir.syncState} />}
          emptyState={{ icon: 'clipboard-outline', title: t('dvir.empty'), text: t('dvir.emptyText') }}
        />
      </ScreenLayout>
    </SplitView>
  );
}
