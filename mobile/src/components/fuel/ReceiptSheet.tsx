import { inferJurisdiction } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { ListCard, ModalSheet, Notice, Row } from '../common';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import { ReceiptForm, type ReceiptFormProps } from './ReceiptForm';
import { ReceiptRow } from './ReceiptRow';

/** Adds a receipt, or edits or deletes `receipt`. It works offline. */
export function ReceiptSheet(props: ReceiptFormProps): ReactNode {
  const { t } = useTranslation();
  const { receipt, onClose } = props;
  if (!receipt?.isLocked) return <ReceiptForm {...props} />;
  return (
    <ModalSheet title={t('fuel.receipt')} onClose={onClose}>
      <ListCard>
        <ReceiptRow receipt={receipt} />
      </ListCard>
      {receipt.photoKey && (
        <Row>
          <PhotoThumbnail photoKey={receipt.photoKey} />
        </Row>
      )}
      <Notice icon="lock-closed-outline" text={t('errors.quarter_filed')} />
    </ModalSheet>
  );
}

/** Adds a receipt for fuel that was bought where the phone is. */
export function LocalReceiptSheet({ onClose }: { onClose: () => void }): ReactNode {
  const fix = useCurrentFix().data;
  return <ReceiptForm localJurisdiction={fix ? inferJurisdiction(fix) : undefined} onClose={onClose} />;
}
