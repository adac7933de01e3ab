import { createContext } from 'react';
import { useAction } from '@/hooks/use-action';
import type { Action } from '@/hooks/use-action';
import { useRequiredContext } from '@/hooks/use-required-context';
import type { Settings } from '@/lib/settings/settings';

export const SettingsContext = createContext<Settings | null>(null);

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

export function useUpdateSettings(): Action<Partial<Settings>> {
  return useAction(({ repositories }, changes) => repositories.settings.updateSettings(changes));
}
