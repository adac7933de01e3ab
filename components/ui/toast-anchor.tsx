import { useEffect, useId } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { create } from 'zustand';

/** In mount order, so the last entry belongs to the topmost screen or sheet. */
const useAnchors = create(() => ({ heightsById: new Map<string, number>() }));

function setAnchorHeight(anchorId: string, height: number): void {
  const heightsById = new Map(useAnchors.getState().heightsById).set(anchorId, height);
  useAnchors.setState({ heightsById });
}

function removeAnchor(anchorId: string): void {
  const heightsById = new Map(useAnchors.getState().heightsById);
  heightsById.delete(anchorId);
  useAnchors.setState({ heightsById });
}

/** Undefined while no `ToastAnchor` is mounted. */
export function useToastAnchorHeight(): number | undefined {
  return useAnchors(({ heightsById }) => [...heightsById.values()].at(-1));
}

/** A footer at the bottom edge of the window. Toasts appear directly above it. */
export function ToastAnchor(props: ViewProps): ReactNode {
  const anchorId = useId();
  useEffect(() => () => removeAnchor(anchorId), [anchorId]);
  return (
    <View
      {...props}
      onLayout={({ nativeEvent }) => setAnchorHeight(anchorId, nativeEvent.layout.height)}
    />
  );
}
