import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageButton } from '../../src/components/account/LanguageButton';
import { AppText, LinkRow, ListCard, ScreenLayout, SearchField } from '../../src/components/common';
import { SupportChannelList } from '../../src/components/help/SupportChannelList';
import { ARTICLE_IDS } from '../../src/constants/articles';

/** Ignores letter case and Latin accents. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export default function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const words = normalizeText(search).split(/\s+/);
  const sections = (['cab', 'questions', 'about'] as const)
    .map((name) => ({
      name,
      ids: ARTICLE_IDS[name].filter((id) =>
        words.every((word) => normalizeText(`${t(`articles.${id}.title`)} ${t(`articles.${id}.body`)}`).includes(word)),
      ),
    }))
    .filter(({ ids }) => ids.length > 0);

  return (
    <ScreenLayout title={t('help.title')} headerAction={<LanguageButton />}>
      <SearchField label={t('help.search')} value={search} onChange={setSearch} />
      {sections.length === 0 && (
        <AppText variant="detail" isCentered>
          {t('common.noMatches')}
        </AppText>
      )}
      {(search === '' || sections.length === 0) && <SupportChannelList />}
      {sections.map(({ name, ids }) => (
        <ListCard key={name} title={t(`help.sections.${name}`)}>
          {ids.map((id) => (
            <LinkRow key={id} title={t(`articles.${id}.title`)} href={`/help/${id}`} />
          ))}
        </ListCard>
      ))}
    </ScreenLayout>
  );
}
