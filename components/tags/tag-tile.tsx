import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/icon';
import { Tile } from '@/components/ui/tile';
import { getTagColorToken } from '@/constants/theme';
import type { Tag, TagKind } from '@/lib/tags/tag';

export const TAG_KIND_ICONS: Record<TagKind, IconName> = {
  client: 'business',
  project: 'folder',
  service: 'work',
};

interface TagTileProps {
  tag: Pick<Tag, 'name' | 'kind' | 'colour'>;
  size?: number;
}

/** A client's initials, or the icon of another kind, in the tag's color. */
export function TagTile({ tag, size = 44 }: TagTileProps): ReactNode {
  return (
    <Tile
      icon={TAG_KIND_ICONS[tag.kind]}
      name={tag.kind === 'client' ? tag.name : null}
      color={getTagColorToken(tag.colour)}
      size={size}
    />
  );
}
