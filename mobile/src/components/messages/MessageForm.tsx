import { buildTextSchema, idSchema, MAX_MESSAGE_LENGTH } from '@dutyline/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { MessageContent } from '../../lib/messages/messageActions';
import { FormScreen, FormTextField, IconButton, ScreenLayout, type ScreenLayoutProps } from '../common';
import { PhotoField } from '../media/PhotoField';

const schema = z
  .object({ text: buildTextSchema(0, MAX_MESSAGE_LENGTH), photoKey: idSchema.nullable() })
  .refine(({ text, photoKey }) => text !== '' || photoKey !== null, { path: ['text'], error: 'required' });

interface MessageFormProps extends Pick<ScreenLayoutProps, 'title' | 'headerAction' | 'children'> {
  /** Hides the fields, and keeps what was typed. */
  isHidden?: boolean;
  onSend: (content: MessageContent) => Promise<unknown>;
}

/** A screen with `children` above the fields of a new message. */
export function MessageForm({ isHidden, onSend, children, ...layout }: MessageFormProps): ReactNode {
  const { t } = useTranslation();
  const [hasPhotoField, setHasPhotoField] = useState(false);
  const form = useSchemaForm({
    schema,
    defaultValues: { text: '', photoKey: null },
    onSubmit: (content) => onSend(content).then(() => setHasPhotoField(false)),
  });
  const {
    reset,
    formState: { isSubmitSuccessful },
  } = form;
  useEffect(() => {
    if (isSubmitSuccessful) reset();
  }, [isSubmitSuccessful, reset]);
  const photoKey = form.watch('photoKey');

  if (isHidden)
    return (
      <ScreenLayout {...layout} scrolls={false}>
        {children}
      </ScreenLayout>
    );
  return (
    <FormScreen {...layout} scrolls={false} form={form} submitLabel={t('messages.send')}>
      {children}
      {hasPhotoField && (
        <PhotoField
          form={form}
          formName="message"
          maxCount={1}
          photoKeys={photoKey ? [photoKey] : []}
          onChange={([key]) => form.setValue('photoKey', key ?? null, { shouldDirty: true })}
        />
      )}
      <FormTextField
        control={form.control}
        name="text"
        label={t('messages.message')}
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={() => form.submission.run()}
        trailing={
          <IconButton icon="camera-outline" label={t('messages.addPhoto')} onPress={() => setHasPhotoField(true)} />
        }
      />
    </FormScreen>
  );
}
