import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { mergeClassNames } from '@/components/ui/class-names';
import { getTagColorToken } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { Call } from '@/lib/calls/call';
import { findClient } from '@/lib/tags/tag';

interface CallCardProps {
  call: Call;
  isSelected?: boolean;
  children: ReactNode;
}

/** A card with a stripe in the color of the call's client. */
export function CallCard({ call, isSelected, children }: CallCardProps): ReactNode {
  const colors = useColors();
  const client = findClient(call.tags);
  const stripeColor = colors[client ? getTagColorToken(client.colour) : 'border'];

  return (
    <Card className={mergeClassNames('overflow-hidden p-0', isSelected && 'border-primary')}>
      <View
        className="absolute bottom-0 left-0 top-0 w-1"
        style={{ backgroundColor: stripeColor }}
      />
      {children}
    </Card>
  );
}
