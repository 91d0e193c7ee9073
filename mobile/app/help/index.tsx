import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageButton } from '../../src/components/account/LanguageButton';
import { AppText, LinkRow, ListCard, ScreenLayout, SearchField } from '../../src/components/common';
import { SupportChannelList } from '../../src/components/help/SupportChannelList';
import { ARTICLE_IDS, OFFICE_ARTICLE_IDS, type ArticleId } from '../../src/constants/articles';
import { useIsOwnerOperator } from '../../src/hooks/useCompanyState';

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
  const hiddenIds = useIsOwnerOperator() ? OFFICE_ARTICLE_IDS : [];
  const isListed = (id: ArticleId): boolean => {
    const text = normalizeText(`${t(`articles.${id}.title`)} ${t(`articles.${id}.body`)}`);
    return !hiddenIds.includes(id) && words.every((word) => text.includes(word));
  };
  const sections = (['cab', 'questions', 'about'] as const)
    .map((name) => ({ name, ids: ARTICLE_IDS[name].filter(isListed) }))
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
