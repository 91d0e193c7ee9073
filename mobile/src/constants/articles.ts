/** The ids of the articles in locales/<language>/articles.json. `cab` are the documents of 49 CFR 395.22(h). */
export const ARTICLE_IDS = {
  cab: ['manual', 'transfer', 'malfunction'],
  questions: [
    'offline',
    'clocks',
    'split',
    'mistake',
    'special',
    'pairing',
    'unassigned',
    'defects',
    'team',
    'newPhone',
    'password',
    'invite',
    'lostPhone',
    'rules',
    'ifta',
    'documents',
    'messages',
    'worklist',
    'audit',
    'dispatch',
    'detention',
  ],
  about: ['privacy', 'credits'],
} as const;

export type ArticleId = (typeof ARTICLE_IDS)[keyof typeof ARTICLE_IDS][number];

/** These describe features that an owner-operator does not have. */
export const OFFICE_ARTICLE_IDS: ArticleId[] = ['messages', 'dispatch'];
