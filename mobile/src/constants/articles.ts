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
  ],
  about: ['privacy', 'credits'],
} as const;
