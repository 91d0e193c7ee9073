import { listAssets, type Asset } from '@dutyline/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFleet } from '../../hooks/useCompanyState';
import { Button, Row } from '../common';

export function AssetListFooter({ kind }: Pick<Asset, 'kind'>): ReactNode {
  const { t } = useTranslation();
  const hasArchive = listAssets(useFleet()).some((asset) => asset.deleted && asset.kind === kind);
  return (
    <Row wraps justify="center">
      <Button
        variant="link"
        icon="download-outline"
        label={t(`imports.kinds.${kind}s.title`)}
        onPress={() => router.push(`/manager/imports/${kind}s`)}
      />
      {hasArchive && (
        <Button
          variant="link"
          icon="archive-outline"
          label={t('vehicles.archive')}
          onPress={() => router.push('/manager/archive')}
        />
      )}
    </Row>
  );
}
