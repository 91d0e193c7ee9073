import { authRoutes } from '@dutyline/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../src/api/sendRequest';
import { AppText, FormFooter, FormTextField, ScreenLayout } from '../../src/components/common';
import { CODE_INPUT } from '../../src/constants/inputProps';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useServices } from '../../src/hooks/useServices';

export default function InviteCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { adapters } = useServices();
  const form = useSchemaForm({
    schema: authRoutes.previewInvite.body,
    defaultValues: { code: useLocalSearchParams<{ code?: string }>().code ?? '' },
    fieldByErrorCode: { invalid_invite: 'code' },
    async onSubmit(body) {
      const { invitee, ...invite } = await sendRequest(adapters.httpClient, authRoutes.previewInvite, { body });
      router.push({ pathname: '/accept-invite', params: { ...body, ...invite, ...invitee } });
    },
  });
  return (
    <ScreenLayout title={t('auth.joinTitle')} footer={<FormFooter form={form} submitLabel={t('common.continue')} />}>
      <AppText>{t('auth.joinText')}</AppText>
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.inviteCode')}
        {...CODE_INPUT}
        autoFocus
        onSubmitEditing={() => form.submission.run()}
      />
    </ScreenLayout>
  );
}
