import { joinDetails, markup, renderDocument } from '@dutyline/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ErrorNotice, ScreenLayout, useFailureToast } from '../../src/components/common';
import { ARTICLE_IDS } from '../../src/constants/articles';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { useServices } from '../../src/hooks/useServices';

export default function ArticleScreen(): ReactNode {
  const { t } = useTranslation();
  const reportFailure = useFailureToast();
  const { documents, privacyPolicyUrl, system } = useServices().adapters;
  const params = useLocalSearchParams();
  const id =
    Object.values(ARTICLE_IDS)
      .flat()
      .find((candidate) => candidate === params.id) ?? 'manual';
  const title = t(`articles.${id}.title`);
  const paragraphs = t(`articles.${id}.body`).split('\n');
  const sharing = useAsyncAction(() =>
    documents.sharePdf(
      `Dutyline-${id}.pdf`,
      renderDocument([
        markup`<h1>${joinDetails(t('common.appName'), title)}</h1>`,
        paragraphs.map((text) => markup`<p>${text}</p>`),
      ]),
    ),
  );

  return (
    <ScreenLayout title={title}>
      {paragraphs.map((text) => (
        <AppText key={text} selectable>
          {text}
        </AppText>
      ))}
      {id === 'privacy' && privacyPolicyUrl && (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('settings.privacyPolicy')}
          onPress={() => reportFailure(system.openUrl(privacyPolicyUrl))}
        />
      )}
      <ErrorNotice error={sharing.error} />
      {ARTICLE_IDS.cab.some((cabId) => cabId === id) && (
        <Button variant="secondary" icon="share-outline" label={t('common.sharePdf')} onPress={sharing.run} />
      )}
    </ScreenLayout>
  );
}
