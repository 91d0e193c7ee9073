import { API_KEY_SCOPES, apiKeyRoutes, newApiKeySchema } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useMutationSender } from '../../hooks/useServerQuery';
import { useServices } from '../../hooks/useServices';
import {
  AppText,
  Button,
  Card,
  ErrorNotice,
  FormSelectField,
  FormSheet,
  FormTextField,
  ModalSheet,
  Notice,
} from '../common';

export function NewApiKeySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { adapters } = useServices();
  const sendMutation = useMutationSender();
  const [id] = useState(adapters.createUuid);
  const [token, setToken] = useState<string | null>(null);
  const sharing = useAsyncAction((text: string) => adapters.system.shareText(text));
  const form = useSchemaForm({
    schema: newApiKeySchema,
    defaultValues: { id, name: '', scope: 'read' },
    async onSubmit(body) {
      const apiKey = await sendMutation(apiKeyRoutes.create, { body });
      setToken(apiKey.token);
    },
  });

  if (token) {
    return (
      <ModalSheet
        title={form.getValues('name')}
        onClose={onClose}
        footer={<Button icon="share-outline" label={t('apiKeys.share')} onPress={() => sharing.run(token)} />}
      >
        <Notice tone="warning" text={t('apiKeys.shownOnce')} />
        <Card>
          <AppText selectable>{token}</AppText>
        </Card>
        <ErrorNotice error={sharing.error} />
      </ModalSheet>
    );
  }
  return (
    <FormSheet title={t('apiKeys.new')} form={form} submitLabel={t('apiKeys.create')} onClose={onClose}>
      <FormTextField control={form.control} name="name" label={t('terminals.name')} />
      <FormSelectField
        control={form.control}
        name="scope"
        label={t('access.label')}
        options={API_KEY_SCOPES.map((value) => ({
          value,
          label: t(`apiKeys.${value}.title`),
          detail: t(`apiKeys.${value}.text`),
        }))}
      />
    </FormSheet>
  );
}
