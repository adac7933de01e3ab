import type { ReactNode } from 'react';
import { ChoiceRow } from '@/components/settings/choice-row';
import { Tile } from '@/components/ui/tile';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { APPEARANCES } from '@/lib/settings/settings';
import type { Appearance } from '@/lib/settings/settings';

const APPEARANCE_TEXTS: Record<Appearance, { label: string; description: string }> = {
  system: { label: 'System', description: 'Follows your phone' },
  light: { label: 'Light', description: 'Always light' },
  dark: { label: 'Dark', description: 'Always dark' },
};

const SEGMENTS = APPEARANCES.map((value) => ({ value, label: APPEARANCE_TEXTS[value].label }));

export function AppearanceRow(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <ChoiceRow
      title="Appearance"
      subtitle={APPEARANCE_TEXTS[settings.appearance].description}
      leading={<Tile icon="contrast" color="gold" />}
      segments={SEGMENTS}
      value={settings.appearance}
      onChange={(appearance) => updateSettings.runAction({ appearance })}
    />
  );
}
