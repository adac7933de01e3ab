import { useLayoutEffect } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CallCard } from '@/components/calls/call-card';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { MOTION_TIMING } from '@/constants/theme';
import { useCallDecision } from '@/hooks/use-call-decision';
import { useListMotion } from '@/hooks/use-call-list-motion';
import { useFormatter } from '@/hooks/use-locale';
import type { Call, Decision } from '@/lib/calls/call';
import { STATUS_LABELS } from '@/lib/calls/call-labels';

/** A drag is a swipe or a scroll, whichever axis reaches this distance first. */
const SWIPE_START_DISTANCE = 16;
const SWIPE_DECISION_DISTANCE = 96;

const SWIPES = {
  billable: { direction: 1, icon: 'check', panelClassName: 'items-start bg-primary' },
  not_billable: { direction: -1, icon: 'close', panelClassName: 'items-end bg-slate' },
} as const;

interface SwipePanelProps {
  decision: Decision;
  cardOffsetX: SharedValue<number>;
}

function SwipePanel({ decision, cardOffsetX }: SwipePanelProps): ReactNode {
  const { direction, icon, panelClassName } = SWIPES[decision];
  const panelStyle = useAnimatedStyle(() => ({
    opacity: Math.sign(cardOffsetX.get()) === direction ? 1 : 0,
  }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, panelStyle]}>
      <View className={`flex-1 justify-center ${panelClassName}`}>
        <View className="min-w-24 items-center gap-1 px-3">
          <Icon name={icon} size={24} color="on-primary" />
          <Text variant="badge" color="on-primary">
            {STATUS_LABELS[decision]}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}

interface DecisionButtonsProps {
  call: Call;
  onDecide(decision: Decision): void;
}

function DecisionButtons({ call, onDecide }: DecisionButtonsProps): ReactNode {
  const caller = useFormatter().formatCaller(call);
  return (
    <View className="-mt-1 flex-row gap-2.5 pb-3 pl-4 pr-3.5 pt-1">
      <Button
        label={STATUS_LABELS.not_billable}
        accessibilityLabel={`${STATUS_LABELS.not_billable}: ${caller}`}
        variant="outline"
        size="small"
        className="flex-1 px-1"
        onPress={() => onDecide('not_billable')}
      />
      <Button
        label={STATUS_LABELS.billable}
        accessibilityLabel={`${STATUS_LABELS.billable}: ${caller}`}
        icon="check"
        variant="tonal"
        size="small"
        className="flex-1 px-1"
        onPress={() => onDecide('billable')}
      />
    </View>
  );
}

interface DecisionCardProps {
  call: Call;
  /** Undefined unless the list has an active selection, which turns deciding off. */
  isSelected?: boolean;
  children: ReactNode;
}

/** A call's card with the two decisions, as buttons and as swipes. */
export function DecisionCard({ call, isSelected, children }: DecisionCardProps): ReactNode {
  const { startMotion } = useListMotion();
  const offsetX = useSharedValue(0);
  const width = useSharedValue(0);
  const cardStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const canDecide = isSelected === undefined;

  // FlashList reuses this component for another call, which must not inherit the offset.
  useLayoutEffect(() => offsetX.set(0), [call, offsetX]);

  const decideCall = useCallDecision(call, {
    startExit: (decision) => {
      startMotion();
      offsetX.set(withTiming(SWIPES[decision].direction * width.get(), MOTION_TIMING));
    },
    cancelExit: () => offsetX.set(withTiming(0, MOTION_TIMING)),
  });

  const swipeGesture = Gesture.Pan()
    .enabled(canDecide)
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .failOffsetY([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onUpdate(({ translationX }) => {
      'worklet';
      offsetX.set(translationX);
    })
    .onEnd(({ translationX }, isReleased) => {
      'worklet';
      if (isReleased && Math.abs(translationX) >= SWIPE_DECISION_DISTANCE) {
        scheduleOnRN(decideCall, translationX > 0 ? 'billable' : 'not_billable');
      } else {
        offsetX.set(withTiming(0, MOTION_TIMING));
      }
    });

  return (
    <View
      className="overflow-hidden rounded-card"
      onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
    >
      <SwipePanel decision="billable" cardOffsetX={offsetX} />
      <SwipePanel decision="not_billable" cardOffsetX={offsetX} />
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={cardStyle}>
          <CallCard call={call} isSelected={isSelected}>
            {children}
            {canDecide && <DecisionButtons call={call} onDecide={decideCall} />}
          </CallCard>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
