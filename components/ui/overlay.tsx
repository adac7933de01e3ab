import { Portal, PortalProvider } from '@gorhom/portal';
import { useEffect, useId } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { create } from 'zustand';
import { hideToast, useToast } from '@/hooks/use-toast';

const useOverlayStack = create<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));

function registerOverlay(overlayId: string): () => void {
  Keyboard.dismiss();
  // An earlier Undo would cover the overlay's controls, and seem to belong to them.
  if (useToast.getState().toast?.action) hideToast();
  useOverlayStack.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
  return () =>
    useOverlayStack.setState(({ overlayIds }) => ({
      overlayIds: overlayIds.filter((id) => id !== overlayId),
    }));
}

/** Overlays are views in the app's own window, not native modals, so that the lock covers them. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useOverlayStack(({ overlayIds }) => overlayIds.length > 0);
  return (
    <PortalProvider>
      <View aria-hidden={isCovered} collapsable={false} className="flex-1">
        {children}
      </View>
    </PortalProvider>
  );
}

function OverlayLayer({
  overlayId,
  children,
}: {
  overlayId: string;
  children: ReactNode;
}): ReactNode {
  const isCovered = useOverlayStack(({ overlayIds }) => overlayIds.at(-1) !== overlayId);
  return (
    <View aria-hidden={isCovered} collapsable={false} className="absolute inset-0">
      {children}
    </View>
  );
}

/**
 * Shows `children` above every screen, and hides what is below from TalkBack. Wrap the component
 * that owns a sheet's state: props cross the portal one render late, which disturbs typing.
 */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  const overlayId = useId();
  useEffect(() => registerOverlay(overlayId), [overlayId]);

  return (
    <Portal name={overlayId}>
      <OverlayLayer key={overlayId} overlayId={overlayId}>
        {children}
      </OverlayLayer>
    </Portal>
  );
}

/** Makes TalkBack read `title`. Android announces a new window, but not an overlay. */
export function useOverlayAnnouncement(title: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
}
