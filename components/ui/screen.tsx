import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardSafeView } from '@/components/ui/keyboard-safe-view';
import { PageBackground } from '@/components/ui/page-background';
import { ToastAnchor } from '@/components/ui/toast-anchor';
import { CARD_GAP, GUTTER, MAX_CONTENT_WIDTH } from '@/constants/theme';

export const COLUMN_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
};
const PADDED_COLUMN_STYLE: ViewStyle = { ...COLUMN_STYLE, paddingHorizontal: GUTTER };

interface ScreenProps {
  /** Stays at the top. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  background?: ReactNode;
  /** Pass false when `children` is a list that scrolls and applies the gutter itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Wraps every screen: background, insets, tablet width, scrolling and the keyboard. */
export function Screen({
  header,
  footer,
  background = <PageBackground />,
  isScrollable = true,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const FooterView = isAboveTabBar ? View : ToastAnchor;

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {background}
      <KeyboardSafeView bottomInset={bottomInset}>
        <View style={[PADDED_COLUMN_STYLE, { paddingTop: insets.top }]}>{header}</View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              PADDED_COLUMN_STYLE,
              { flexGrow: 1, gap: CARD_GAP, paddingBottom: GUTTER },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1" style={COLUMN_STYLE}>
            {children}
          </View>
        )}
        {footer ? (
          <FooterView
            className="border-t border-border bg-surface"
            style={{ paddingBottom: bottomInset }}
          >
            <View className="gap-2.5 py-3" style={PADDED_COLUMN_STYLE}>
              {footer}
            </View>
          </FooterView>
        ) : (
          <View style={{ height: bottomInset }} />
        )}
      </KeyboardSafeView>
    </View>
  );
}
