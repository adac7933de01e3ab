import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/icon';
import { Tile } from '@/components/ui/tile';
import { getTagColorToken } from '@/constants/theme';
import type { Call, CallDirection } from '@/lib/calls/call';
import { findClient } from '@/lib/tags/tag';

export const DIRECTION_ICONS: Record<CallDirection, IconName> = {
  incoming: 'call-received',
  outgoing: 'call-made',
  unknown: 'call',
};

interface CallerTileProps {
  call: Pick<Call, 'contactName' | 'tags'>;
  size?: number;
}

/** The caller's initials, in the color of the call's client. */
export function CallerTile({ call, size = 44 }: CallerTileProps): ReactNode {
  const client = findClient(call.tags);
  return (
    <Tile
      icon="person"
      name={call.contactName}
      color={client ? getTagColorToken(client.colour) : 'slate'}
      size={size}
    />
  );
}
