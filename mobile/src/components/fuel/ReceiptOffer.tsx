import { translatePresetNote, type DutyEvent } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnRecords } from '../../hooks/useOwnRecords';
import { Button } from '../common';
import { LocalReceiptSheet } from './ReceiptSheet';

export function isFuelStop({ status, note }: DutyEvent): boolean {
  return status === 'ON' && /\bfuel/i.test(translatePresetNote(note));
}

/** Offers the receipt of a fuel stop that began at `startAt`, until the driver has added one. */
export function ReceiptOffer({ startAt }: { startAt: string }): ReactNode {
  const { t } = useTranslation();
  const receipts = useOwnRecords('fuelReceipt').data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const hasReceipt = receipts.some(({ deleted, updatedAt }) => !deleted && updatedAt >= startAt);

  return (
    <>
      {!hasReceipt && (
        <Button variant="secondary" icon="receipt-outline" label={t('fuel.add')} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && <LocalReceiptSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
