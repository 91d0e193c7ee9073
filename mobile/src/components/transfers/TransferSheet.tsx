import { TRANSFER_METHODS, transferFieldsSchema } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { CODE_INPUT } from '../../constants/inputProps';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormSheet, FormTextField, Notice, SegmentedControl } from '../common';

export type TransferFields = z.infer<typeof transferFieldsSchema>;

export function TransferSheet({
  emptyNames,
  onSubmit,
  onClose,
}: {
  /** The drivers and trucks whose files would have no duty status. */
  emptyNames: string[];
  onSubmit: (fields: TransferFields) => Promise<unknown>;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: transferFieldsSchema,
    defaultValues: { method: 'web', commentKey: '' },
    onSubmit,
  });
  return (
    <FormSheet title={t('transfers.transfer')} form={form} submitLabel={t('transfers.send')} onClose={onClose}>
      {emptyNames.length > 0 && (
        <Notice tone="warning" text={t('transfers.emptyLog', { names: emptyNames.join(', ') })} />
      )}
      <FormTextField
        control={form.control}
        name="commentKey"
        label={t('transfers.commentKey')}
        hint={t('transfers.commentKeyHint')}
        {...CODE_INPUT}
      />
      <SegmentedControl
        options={TRANSFER_METHODS.map((value) => ({ value, label: t(`transfers.methods.${value}`) }))}
        value={form.watch('method')}
        onChange={(method) => form.setValue('method', method)}
      />
    </FormSheet>
  );
}
