import type { ReactNode } from 'react';
import { ChoiceRow } from '@/components/settings/choice-row';
import { Tile } from '@/components/ui/tile';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { ROUNDING_OPTIONS } from '@/lib/billing/billing';
import { formatRoundingExample, ROUNDING_LABELS } from '@/lib/settings/rounding-labels';

const SEGMENTS = ROUNDING_OPTIONS.map((value) => ({ value, label: ROUNDING_LABELS[value] }));

export function IncrementRow(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <ChoiceRow
      title="Billing increment"
      subtitle={formatRoundingExample(settings.roundingMinutes)}
      leading={<Tile icon="timelapse" color="teal" />}
      segments={SEGMENTS}
      value={settings.roundingMinutes}
      onChange={(roundingMinutes) => updateSettings.runAction({ roundingMinutes })}
    />
  );
}
