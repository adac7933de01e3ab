import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

interface KeyboardSafeViewProps {
  /** Padding for the gesture bar inside `children`, which the keyboard may cover. */
  bottomInset: number;
  children: ReactNode;
}

/**
 * Ends above the keyboard, since an edge-to-edge window does not resize for it. An Android scroll
 * view that shrinks keeps its focused field visible.
 */
export function KeyboardSafeView({ bottomInset, children }: KeyboardSafeViewProps): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      <View className="flex-1">{children}</View>
    </KeyboardAvoidingView>
  );
}
