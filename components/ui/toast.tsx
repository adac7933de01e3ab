import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { COLUMN_STYLE } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useToastAnchorHeight } from '@/components/ui/toast-anchor';
import { CARD_GAP, GUTTER, MOTION_DURATION_MS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { hideToast, useToast } from '@/hooks/use-toast';
import type { Toast } from '@/hooks/use-toast';

const SHORT_TIMEOUT_MS = 4000;
const LONG_TIMEOUT_MS = 8000;
/** The tab bar with the add button above it. */
const DEFAULT_ANCHOR_HEIGHT = 134;

function ToastCard({ message, isError, action }: Toast): ReactNode {
  const colors = useColors();
  return (
    <View
      pointerEvents={action ? 'auto' : 'none'}
      className="min-h-12 flex-row items-center gap-2.5 rounded-button bg-toast px-4"
      style={{ boxShadow: `0 4px 14px ${colors.shadow}` }}
    >
      <Icon
        name={isError ? 'error-outline' : 'check-circle'}
        color={isError ? 'on-dark' : 'accent-on-dark'}
      />
      <Text role="alert" color="on-dark" className="flex-1 py-3 font-inter-medium">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          className="-mr-4 min-h-12 justify-center px-4 active:opacity-60"
        >
          <Text color="accent-on-dark" className="font-inter-bold">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

/** Shows what `showToast` asks. The root mounts it once. */
export function ToastHost(): ReactNode {
  const { toast } = useToast();
  const insets = useSafeAreaInsets();
  const anchorHeight = useToastAnchorHeight() ?? insets.bottom + DEFAULT_ANCHOR_HEIGHT;

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      hideToast,
      toast.isError || toast.action ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      style={{ position: 'absolute', left: 0, right: 0, bottom: anchorHeight + CARD_GAP }}
    >
      <Animated.View
        pointerEvents="box-none"
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        style={[COLUMN_STYLE, { paddingHorizontal: GUTTER }]}
      >
        <ToastCard {...toast} />
      </Animated.View>
    </KeyboardStickyView>
  );
}
