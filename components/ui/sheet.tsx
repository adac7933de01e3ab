import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/icon-button';
import { KeyboardSafeView } from '@/components/ui/keyboard-safe-view';
import { useOverlayAnnouncement } from '@/components/ui/overlay';
import { COLUMN_STYLE } from '@/components/ui/screen';
import { Scrim } from '@/components/ui/scrim';
import { Text } from '@/components/ui/text';
import { ToastAnchor } from '@/components/ui/toast-anchor';
import { GUTTER, MOTION_TIMING } from '@/constants/theme';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useColors } from '@/hooks/use-colors';
import { confirmDiscard } from '@/hooks/use-confirmation';

const FULL_HEIGHT = ['100%'];
const HANDLE_HEIGHT = 24;

/** TalkBack reads the library's handle and background as sliders, which they are not. */
function SheetHandle(): ReactNode {
  return (
    <View className="items-center justify-center" style={{ height: HANDLE_HEIGHT }}>
      <View className="h-1 w-10 rounded-full bg-outline opacity-40" />
    </View>
  );
}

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
  // The library's dynamic sizing leaves a tall sheet partly hidden when the keyboard opens.
  const [contentHeight, setContentHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const isScrollable = contentHeight > sheetHeight;

  function requestClose(): void {
    if (hasUnsavedChanges) confirmDiscard(onClose);
    else onClose();
  }

  useBackHandler(true, requestClose);
  useOverlayAnnouncement(title);

  return (
    <KeyboardSafeView bottomInset={insets.bottom}>
      <Scrim onPress={requestClose} />
      <View
        pointerEvents="box-none"
        className="flex-1 justify-end"
        style={[COLUMN_STYLE, { paddingTop: insets.top + GUTTER }]}
      >
        <View
          className="shrink"
          style={{ height: isFullHeight ? '100%' : HANDLE_HEIGHT + contentHeight }}
          onLayout={({ nativeEvent }) => setSheetHeight(nativeEvent.layout.height)}
        >
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            snapPoints={FULL_HEIGHT}
            enableDynamicSizing={false}
            enablePanDownToClose={!hasUnsavedChanges}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            animationConfigs={MOTION_TIMING}
            android_keyboardInputMode="adjustResize"
            onClose={onClose}
            backgroundComponent={null}
            handleComponent={SheetHandle}
            style={{
              height: '100%',
              justifyContent: 'flex-end',
              backgroundColor: colors.surface,
              borderTopLeftRadius: 24,
              borderTopRightRadius: 24,
            }}
          >
            <BottomSheetScrollView
              persistentScrollbar={isScrollable}
              keyboardShouldPersistTaps="handled"
              onContentSizeChange={(_width: number, height: number) => setContentHeight(height)}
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
      </View>
      <ToastAnchor
        className="gap-2.5 border-t bg-surface pt-2"
        style={[
          COLUMN_STYLE,
          {
            paddingHorizontal: GUTTER,
            paddingBottom: insets.bottom + 12,
            borderColor: isScrollable ? colors.border : colors.surface,
          },
        ]}
      >
        {footer}
      </ToastAnchor>
    </KeyboardSafeView>
  );
}
