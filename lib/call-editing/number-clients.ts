import type { Runtime } from '@/lib/runtime';
import type { Tag } from '@/lib/tags/tag';

export interface NumberClients {
  /** The client that new calls with the number get. */
  rememberedClient: Tag | null;
  recentClientIds: string[];
}

export async function findNumberClients(
  { repositories }: Runtime,
  phoneNumberE164: string | null,
): Promise<NumberClients | null> {
  if (phoneNumberE164 === null) return null;
  const clientsByNumber = await repositories.tags.findClientsByNumber([phoneNumberE164]);
  return {
    rememberedClient: clientsByNumber.get(phoneNumberE164) ?? null,
    recentClientIds: await repositories.calls.listRecentClientIds(phoneNumberE164),
  };
}

export interface RememberOffer {
  client: Tag;
  isAccepted: boolean;
}

/**
 * Returns the offer to link a number to `chosenClient`, or null if there is nothing to link. Until
 * the user gives an `answer`, only a number's first client is accepted: a switchboard serves many.
 */
export function getRememberOffer(
  numberClients: NumberClients | null | undefined,
  chosenClient: Tag | null | undefined,
  answer: boolean | null,
): RememberOffer | null {
  if (!numberClients || !chosenClient) return null;
  const { rememberedClient, recentClientIds } = numberClients;
  if (rememberedClient?.id === chosenClient.id) return null;

  const isFirstClient = !rememberedClient && recentClientIds.every((id) => id === chosenClient.id);
  return { client: chosenClient, isAccepted: answer ?? isFirstClient };
}
