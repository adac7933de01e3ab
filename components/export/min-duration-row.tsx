import { useState } from 'react';
import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Overlay } from '@/components/ui/overlay';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import { MIN_DURATION_OPTIONS_SEC } from '@/lib/export/export-options';
import { formatBilledTime } from '@/lib/format/duration';

const TITLE = 'Minimum duration';

interface MinDurationRowProps {
  valueSec: number;
  onChange(minDurationSec: number): void;
}

function formatMinDuration(minDurationSec: number): string {
  return minDurationSec === 0 ? 'Any' : formatBilledTime(minDurationSec);
}

export function MinDurationRow({ valueSec, onChange }: MinDurationRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectOption(optionSec: number): void {
    onChange(optionSec);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ValueRow
        isSetting
        label={TITLE}
        value={formatMinDuration(valueSec)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Overlay>
          <Sheet title={TITLE} onClose={() => setIsSheetOpen(false)}>
            <Text color="muted">Shorter calls are left out, whatever their billed time.</Text>
            <ChipGroup>
              {MIN_DURATION_OPTIONS_SEC.map((optionSec) => (
                <Chip
                  key={optionSec}
                  label={formatMinDuration(optionSec)}
                  isExclusive
                  isSelected={optionSec === valueSec}
                  onPress={() => selectOption(optionSec)}
                />
              ))}
            </ChipGroup>
          </Sheet>
        </Overlay>
      )}
    </>
  );
}
