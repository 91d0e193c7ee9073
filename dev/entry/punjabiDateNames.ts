const NAME_BY_ENGLISH_PREFIX: Record<string, string> = {
  Jan: 'ਜਨ',
  Feb: 'ਫ਼ਰ',
  Mar: 'ਮਾਰਚ',
  Apr: 'ਅਪ੍ਰੈ',
  May: 'ਮਈ',
  Jun: 'ਜੂਨ',
  Jul: 'ਜੁਲਾ',
  Aug: 'ਅਗ',
  Sep: 'ਸਤੰ',
  Oct: 'ਅਕਤੂ',
  Nov: 'ਨਵੰ',
  Dec: 'ਦਸੰ',
  Sun: 'ਐਤ',
  Mon: 'ਸੋਮ',
  Tue: 'ਮੰਗਲ',
  Wed: 'ਬੁੱਧ',
  Thu: 'ਵੀਰ',
  Fri: 'ਸ਼ੁੱਕਰ',
  Sat: 'ਸ਼ਨੀ',
};

function translateNames(englishDate: string): string {
  return englishDate.replace(/[A-Z][a-z]{2,}/g, (name) => NAME_BY_ENGLISH_PREFIX[name.slice(0, 3)] ?? name);
}

/** Stands in for the Punjabi locale data that phones have. Desktop Chromium lacks it, and prints January as "M01". */
export function installPunjabiDateNames(): void {
  if (new Intl.DateTimeFormat('pa-IN', { month: 'short', timeZone: 'UTC' }).format(0) !== 'M01') return;

  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct(NativeFormat, [locale, options]) {
      if (locale !== 'pa-IN') return new NativeFormat(locale, options);
      // Indian English has the same order of fields.
      const englishFormat = new NativeFormat('en-IN', options);
      return { format: (date: Date) => translateNames(englishFormat.format(date)) };
    },
  });
}
