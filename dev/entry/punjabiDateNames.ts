const MONTH_NAMES = ['ਜਨ', 'ਫ਼ਰ', 'ਮਾਰਚ', 'ਅਪ੍ਰੈ', 'ਮਈ', 'ਜੂਨ', 'ਜੁਲਾ', 'ਅਗ', 'ਸਤੰ', 'ਅਕਤੂ', 'ਨਵੰ', 'ਦਸੰ'];
const WEEKDAY_NAMES = ['ਐਤ', 'ਸੋਮ', 'ਮੰਗਲ', 'ਬੁੱਧ', 'ਵੀਰ', 'ਸ਼ੁੱਕਰ', 'ਸ਼ਨੀ'];
const ENGLISH_PREFIXES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec Sun Mon Tue Wed Thu Fri Sat'.split(' ');

function translateNames(englishDate: string): string {
  return englishDate.replace(
    /[A-Z][a-z]{2,}/g,
    (name) => [...MONTH_NAMES, ...WEEKDAY_NAMES][ENGLISH_PREFIXES.indexOf(name.slice(0, 3))] ?? name,
  );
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
