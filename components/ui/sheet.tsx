import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/icon-button';
import { KeyboardSafeView } from '@/components/ui/keyboard-safe-view';
import { COLUMN_STYLE } from '@/components/ui/screen';
import { Scrim } from '@/components/ui/scrim';
import { Text } from '@/components/ui/text';
import { GUTTER, MOTION_DURATION_MS } from '@/constants/theme';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useColors } from '@/hooks/use-colors';
import { confirmDiscard } from '@/hooks/use-confirmation';

const FULL_HEIGHT = ['100%'];
const RISE_TIMING = { duration: MOTION_DURATION_MS };

interface SheetProps {
  title: string;
  onClose(): void;
  /** Closing then asks first, and dragging does not close. */
  hasUnsavedChanges?: boolean;
  /** For content whose height changes as the user types, such as search results. */
  isFullHeight?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open while mounted. Mount the component that renders it inside an `Overlay`. */
export function Sheet({
  title,
  onClose,
  hasUnsavedChanges = false,
  isFullHeight = false,
  footer,
  children,
}: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  function requestClose(): void {
    if (hasUnsavedChanges) confirmDiscard(onClose);
    else onClose();
  }

  useBackHandler(true, requestClose);

  return (
    <KeyboardSafeView bottomInset={insets.bottom}>
      <Scrim onPress={requestClose} />
      <View pointerEvents="box-none" className="flex-1" style={COLUMN_STYLE}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + GUTTER}
          snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
          enableDynamicSizing={!isFullHeight}
          enablePanDownToClose={!hasUnsavedChanges}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          animationConfigs={RISE_TIMING}
          android_keyboardInputMode="adjustResize"
          onClose={onClose}
          backgroundStyle={{
            backgroundColor: colors.surface,
            borderRadius: 0,
            borderTopLeftRadius: 24,
            borderTopRightRadius: 24,
          }}
          handleIndicatorStyle={{ backgroundColor: colors.outline, width: 40, opacity: 0.5 }}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: 8, gap: 14 }}
          >
            <View className="-mb-1.5 flex-row items-center gap-2">
              <Text role="heading" variant="sheetTitle" className="flex-1">
                {title}
              </Text>
              <IconButton
                icon="close"
                label="Close"
                variant="muted"
                className="-mr-2"
                onPress={requestClose}
              />
            </View>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      <View
        className="gap-2.5 bg-surface pt-2"
        style={[COLUMN_STYLE, { paddingHorizontal: GUTTER, paddingBottom: insets.bottom + 12 }]}
      >
        {footer}
      </View>
    </KeyboardSafeView>
  );
}
