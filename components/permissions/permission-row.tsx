import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PermissionDetails } from '@/components/permissions/permission-details';
import { Button } from '@/components/ui/button';
import { useHasLargeText } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Tile } from '@/components/ui/tile';
import { usePermissions } from '@/hooks/use-permissions';
import type { PermissionName } from '@/lib/services';

interface PermissionControlProps {
  permission: PermissionDetails;
  onRequest(name: PermissionName): void;
}

function PermissionControl({ permission, onRequest }: PermissionControlProps): ReactNode {
  const { name, title } = permission;
  const status = usePermissions()[name];

  if (status === 'granted') {
    return (
      <View accessible role="img" aria-label={`${title} is allowed`}>
        <Icon name="check-circle" size={26} color="primary" />
      </View>
    );
  }
  return (
    <Button
      label={status === 'blocked' ? 'Settings' : 'Allow'}
      accessibilityLabel={status === 'blocked' ? `Allow ${title} in settings` : `Allow ${title}`}
      variant="tonal"
      size="small"
      onPress={() => onRequest(name)}
    />
  );
}

interface PermissionRowProps extends PermissionControlProps {
  subtitle: string;
}

export function PermissionRow({ permission, subtitle, onRequest }: PermissionRowProps): ReactNode {
  const status = usePermissions()[permission.name];
  // Beside a button with large text, the title would break inside a word.
  const isStacked = useHasLargeText() && status !== 'granted';

  return (
    <View className={isStacked ? 'items-end pb-2' : 'flex-row items-center gap-3'}>
      <View className={isStacked ? 'self-stretch' : 'flex-1'}>
        <ListRow
          title={permission.title}
          subtitle={subtitle}
          leading={<Tile icon={permission.icon} color={permission.color} />}
        />
      </View>
      <View className="py-1">
        <PermissionControl permission={permission} onRequest={onRequest} />
      </View>
    </View>
  );
}
