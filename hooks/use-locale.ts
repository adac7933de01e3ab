import { createContext } from 'react';
import { useRequiredContext } from '@/hooks/use-required-context';
import { createFormatter } from '@/lib/format/formatter';
import type { Formatter } from '@/lib/format/formatter';
import type { LocaleSettings } from '@/lib/services';
import type { LocalDate } from '@/lib/time/local-time';

export interface LocaleState extends LocaleSettings {
  phoneRegion: string | null;
  today: LocalDate;
}

export const LocaleContext = createContext<LocaleState | null>(null);

/** Rendering reads the date from here: React Compiler would cache a value read from the clock. */
export function useLocale(): LocaleState {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}

export function useFormatter(): Formatter {
  const locale = useLocale();
  return createFormatter(locale, locale.phoneRegion);
}
