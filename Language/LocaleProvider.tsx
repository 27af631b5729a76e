// Gives components the current locale, and sets the layout direction beneath it.
import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { i18n } from './i18n';
import { createLocale, type Locale } from './locale';

const LocaleContext = createContext(createLocale('en', false));

interface Props {
  locale: Locale;
  children: ReactNode;
}

export function LocaleProvider({ locale, children }: Props) {
  const { t } = useTranslation(undefined, { i18n, lng: locale.language });
  const contextValue = useMemo(() => ({ ...locale, t }), [locale, t]);
  const direction = locale.isRtl ? 'rtl' : 'ltr';

  // A browser renders modals outside the root view, so the document needs the direction too.
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.documentElement.dir = direction;
    document.documentElement.lang = locale.language;
  }, [direction, locale.language]);

  const directionProps =
    Platform.OS === 'web' ? { dir: direction, style: { flex: 1 } } : { style: { flex: 1, direction } as const };

  return (
    <LocaleContext value={contextValue}>
      <View {...directionProps}>{children}</View>
    </LocaleContext>
  );
}

export function useLocale(): Locale {
  return use(LocaleContext);
}
