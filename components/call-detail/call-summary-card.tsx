import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CallFigures } from '@/components/call-detail/call-figures';
import { CallerSheet } from '@/components/call-detail/caller-sheet';
import { CallerTile, DIRECTION_ICONS } from '@/components/calls/caller-tile';
import { Card, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import type { CallForm } from '@/hooks/use-call-form';
import { useFormatter } from '@/hooks/use-locale';
import { DIRECTION_LABELS } from '@/lib/calls/call-labels';

export function CallSummaryCard({ form }: { form: CallForm }): ReactNode {
  const formatter = useFormatter();
  const [isEditingCaller, setIsEditingCaller] = useState(false);
  const { call } = form;
  const details = [
    call.contactName !== null && formatter.formatCallNumber(call),
    call.direction !== 'unknown' && DIRECTION_LABELS[call.direction],
  ].filter(Boolean);

  return (
    <Card className="gap-3 py-3.5">
      <View className="flex-row items-center gap-3">
        <CallerTile call={call} size={52} />
        <View className="flex-1 gap-0.5">
          <Text variant="sheetTitle" numberOfLines={2}>
            {formatter.formatCaller(call)}
          </Text>
          {details.length > 0 && (
            <View className="flex-row items-center gap-1">
              <Icon name={DIRECTION_ICONS[call.direction]} size={14} color="muted" />
              <Text variant="caption" color="muted" className="shrink">
                {details.join(' · ')}
              </Text>
            </View>
          )}
        </View>
        <IconButton
          icon="edit"
          label="Edit caller"
          variant="muted"
          className="-mr-2"
          onPress={() => setIsEditingCaller(true)}
        />
      </View>
      <Divider />
      <CallFigures form={form} />
      {isEditingCaller && (
        <Overlay>
          <CallerSheet
            call={call}
            onSubmit={form.updateDraft}
            onClose={() => setIsEditingCaller(false)}
          />
        </Overlay>
      )}
    </Card>
  );
}
