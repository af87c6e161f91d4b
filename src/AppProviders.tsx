import type { ReactElement, ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Language } from './devices/Speaker';
import { LanguageContext } from './i18n/useLanguage';
import { ReducedMotionContext, useSystemReducedMotion } from './theme/useReducedMotion';

/** What every screen needs besides the services. */
export function AppProviders({
  language,
  children,
}: {
  language: Language;
  children: ReactNode;
}): ReactElement {
  const isMotionReduced = useSystemReducedMotion();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <LanguageContext value={language}>
        <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
      </LanguageContext>
    </SafeAreaProvider>
  );
}
