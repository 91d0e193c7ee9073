import {
  buildTextSchema,
  DAY_START_MINUTES,
  getTerminal,
  terminalFieldsSchema,
  terminalRoutes,
  TIMEZONES,
  type Terminal,
  type TerminalFields,
} from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useConcurrentEdit } from '../../hooks/useConcurrentEdit';
import { useFormatter } from '../../hooks/useFormatter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMutationSender } from '../../hooks/useServerQuery';
import { useServices } from '../../hooks/useServices';
import { formatTerminalName } from '../../lib/duty-log/ruleTexts';
import { DeleteButton, FormSelectField, FormSheet, FormTextField, showToast } from '../common';

const namedTerminalSchema = terminalFieldsSchema.extend({ name: buildTextSchema(1, 60, 'required') });

interface TerminalSheetProps {
  /** Without it, the sheet adds a terminal. */
  terminal?: Terminal;
  /** For an owner-operator, who has no use for a name and an address. */
  showsOnlyLogDay?: boolean;
  onClose: () => void;
}

export function TerminalSheet({ terminal, showsOnlyLogDay = false, onClose }: TerminalSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { company } = useAccount();
  const sendMutation = useMutationSender();
  const [newId] = useState(useServices().adapters.createUuid);
  const { id, name, address, timezone, dayStartMinute } = terminal ?? {
    ...getTerminal(company, null),
    id: newId,
    name: '',
    address: '',
  };
  const isMain = id === company.id;
  const storedFields = { name, address, timezone, dayStartMinute };
  const saveEdit = useConcurrentEdit(storedFields);
  const form = useSchemaForm({
    schema: isMain ? terminalFieldsSchema : namedTerminalSchema,
    defaultValues: storedFields,
    fieldByErrorCode: { name_in_use: 'name' },
    async onSubmit(fields) {
      const sendFields = (body: TerminalFields): Promise<unknown> =>
        sendMutation(terminalRoutes.save, { body: { ...body, id } });
      if (terminal) await saveEdit(fields, sendFields);
      else await sendFields(fields);
      showToast(t('common.saved'));
      onClose();
    },
  });
  const { control } = form;
  const terminalTitle = terminal ? formatTerminalName(t, name) : t('terminals.add');

  return (
    <FormSheet
      title={showsOnlyLogDay ? t('terminals.logDay') : terminalTitle}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      {!showsOnlyLogDay && (
        <>
          <FormTextField
            control={control}
            name="name"
            label={t('terminals.name')}
            placeholder={isMain ? t('terminals.main') : undefined}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="address"
            label={t('terminals.address')}
            placeholder={t('common.optional')}
            autoCapitalize="words"
          />
        </>
      )}
      <FormSelectField
        control={control}
        name="timezone"
        label={t('terminals.timezone')}
        options={TIMEZONES.map((value) => ({ value, label: t(`timezones.${value}`) }))}
      />
      <FormSelectField
        control={control}
        name="dayStartMinute"
        label={t('terminals.dayStart')}
        hint={terminal && t('terminals.changeText')}
        options={DAY_START_MINUTES.map((value) => ({ value, label: formatter.formatTimeOfDay(value) }))}
      />
      {terminal && !isMain && (
        <DeleteButton
          title={name}
          text={t('terminals.deleteText')}
          onDelete={() => sendMutation(terminalRoutes.delete, { params: { id } })}
        />
      )}
    </FormSheet>
  );
}
