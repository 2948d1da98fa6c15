import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Platform } from '../platform/platform';
import { createI18n } from './i18n';
import { phoneLanguage } from './languages';

/** Follows the phone's language, which may have changed whenever the app returns. */
export function LanguageProvider({
  platform: { locale, lifecycle },
  children,
}: {
  platform: Platform;
  children: ReactNode;
}): ReactNode {
  const [i18n] = useState(() => createI18n(phoneLanguage(locale)));
  useEffect(
    () =>
      lifecycle.onChange(() => {
        const language = phoneLanguage(locale);
        if (language !== i18n.language) void i18n.changeLanguage(language);
      }),
    [i18n, lifecycle, locale]
  );
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
