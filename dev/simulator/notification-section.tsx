import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import type { FakePhone } from '@/dev/fakes/fake-phone';
import { startBackgroundTask } from '@/dev/simulator/start-background-task';
import { PROMPT_ACTIONS } from '@/lib/notifications/prompt-actions';

export function NotificationSection({ phone }: { phone: FakePhone }): ReactNode {
  const { visiblePrompts, visibleReminder } = useStore(phone.store);
  const appIcon = <Tile icon="call" color="green" />;

  return (
    <Section title="Notifications">
      {[...visiblePrompts].reverse().map(({ callId, title, body, hasActions }) => (
        <Card key={callId} className="py-0">
          <ListRow
            title={title}
            subtitle={body}
            leading={appIcon}
            onPress={() => void phone.tapPrompt(callId)}
          />
          {hasActions && (
            <View className="flex-row gap-2 pb-3">
              {PROMPT_ACTIONS.map(({ action, label }) => (
                <Button
                  key={action}
                  label={label}
                  variant="tonal"
                  size="small"
                  className="grow"
                  onPress={() =>
                    startBackgroundTask(phone, phone.pressPromptAction(callId, action))
                  }
                />
              ))}
            </View>
          )}
        </Card>
      ))}
      {visibleReminder && (
        <Card className="py-0">
          <ListRow
            title={visibleReminder.title}
            subtitle={visibleReminder.body}
            leading={appIcon}
            onPress={phone.tapReminder}
          />
        </Card>
      )}
      {visiblePrompts.length === 0 && !visibleReminder && (
        <Text color="muted">No notifications</Text>
      )}
    </Section>
  );
}
