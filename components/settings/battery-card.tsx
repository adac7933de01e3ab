import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useOpenBatterySettings } from '@/hooks/use-tracking';

export function BatteryCard(): ReactNode {
  const openBatterySettings = useOpenBatterySettings();

  return (
    <Card className="gap-3">
      <Text color="muted">
        Some phones stop apps in the background. Turn off battery optimization for Callworth.
      </Text>
      <Button
        label="Open battery settings"
        icon="open-in-new"
        variant="tonal"
        size="medium"
        onPress={() => openBatterySettings.runAction()}
      />
    </Card>
  );
}
