import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RestoreButton } from '@/components/backup/restore-button';
import { SetupCard } from '@/components/setup/setup-card';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Tile } from '@/components/ui/tile';

export function WelcomeStep({ onContinue }: { onContinue(): void }): ReactNode {
  const footer = (
    <>
      <Button label="Get started" onPress={onContinue} />
      <View className="-mb-3 mt-1">
        <RestoreButton variant="text" size="medium" />
      </View>
    </>
  );

  return (
    <SetupCard title="No timers to start" footer={footer}>
      <ListRow
        title="Calls time themselves"
        subtitle="Who, when and how long."
        leading={<Tile icon="timer" color="green" />}
      />
      <ListRow
        title="One tap when you hang up"
        subtitle="Billable or not, right from the notification."
        leading={<Tile icon="touch-app" color="blue" />}
      />
      <ListRow
        title="Everything stays on this phone"
        subtitle="No account. Audio is never recorded."
        leading={<Tile icon="lock" color="purple" />}
      />
    </SetupCard>
  );
}
