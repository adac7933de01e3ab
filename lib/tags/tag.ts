import type { RoundingMinutes } from '@/lib/billing/billing';

export const TAG_KINDS = ['client', 'project', 'service'] as const;
export type TagKind = (typeof TAG_KINDS)[number];

export const MAX_TAG_NAME_LENGTH = 40;

export interface Tag {
  id: string;
  name: string;
  kind: TagKind;
  /** `#RRGGBB`. */
  colour: string;
  /** Only a client has a rate. `hourlyRateMinor` and `currency` are both set or both null. */
  hourlyRateMinor: number | null;
  currency: string | null;
  /** A client's own billing increment; null uses the one in Settings. */
  roundingMinutes: RoundingMinutes | null;
  createdAt: number;
  updatedAt: number;
}

export interface TagUsage {
  tag: Tag;
  callCount: number;
  numberCount: number;
}

/** Gives new calls with `phoneNumberE164` the client `tagId`. */
export interface ClientNumber {
  phoneNumberE164: string;
  tagId: string;
}

export function findClient(tags: Tag[]): Tag | null {
  return tags.find((tag) => tag.kind === 'client') ?? null;
}
