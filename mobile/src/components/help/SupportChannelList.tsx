import { getLanguage, supportMessageSchema, type SupportMessage } from '@dutyline/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT } from '../../constants/inputProps';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useSessionState } from '../../hooks/useSessionState';
import { useSupportChannels, useSupportRequests } from '../../hooks/useSupport';
import { FormSheet, FormTextField, ListCard, ListRow, Notice } from '../common';

const MAX_SHOWN_REQUESTS = 3;

function ChatRequestSheet({
  onSubmit,
  onClose,
}: {
  onSubmit: (message: SupportMessage) => Promise<void>;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { account } = useSessionState();
  const form = useSchemaForm({
    schema: supportMessageSchema,
    defaultValues: { message: '', replyAddress: account?.user.email ?? '' },
    onSubmit: (message) => onSubmit(message).then(onClose),
  });
  return (
    <FormSheet title={t('help.chat')} form={form} submitLabel={t('help.send')} onClose={onClose}>
      <FormTextField control={form.control} name="message" label={t('help.message')} multiline />
      <FormTextField control={form.control} name="replyAddress" label={t('help.replyAddress')} {...EMAIL_INPUT} />
    </FormSheet>
  );
}

export function SupportChannelList(): ReactNode {
  const { t, i18n } = useTranslation();
  const { system } = useServices().adapters;
  const channels = useSupportChannels();
  const { requests, requestChat } = useSupportRequests();
  const [isWriting, setIsWriting] = useState(false);
  const phoneNumber = channels?.phoneNumbers[getLanguage(i18n)];
  const canChat = channels?.isChatAvailable !== false;
  const call = useAsyncAction((number: string) => system.dialNumber(number));

  return (
    <>
      <ListCard>
        <ListRow
          icon="call-outline"
          title={t('help.call')}
          detail={phoneNumber ?? t(channels ? 'help.noPhone' : 'help.phoneUnknown')}
          onPress={phoneNumber ? () => call.run(phoneNumber) : undefined}
        />
        <ListRow
          icon="chatbubbles-outline"
          title={t('help.chat')}
          detail={t(canChat ? 'help.chatText' : 'errors.chat_not_configured')}
          onPress={canChat ? () => setIsWriting(true) : undefined}
        />
      </ListCard>
      {Boolean(call.error) && <Notice tone="warning" text={t('help.cannotDial')} />}
      {requests.length > 0 && (
        <ListCard title={t('help.requests')}>
          {requests.slice(0, MAX_SHOWN_REQUESTS).map(({ id, message, state }) => (
            <ListRow key={id} title={t(`help.states.${state}`)} detail={message} />
          ))}
        </ListCard>
      )}
      {isWriting && <ChatRequestSheet onSubmit={requestChat} onClose={() => setIsWriting(false)} />}
    </>
  );
}
