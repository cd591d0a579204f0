import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import type { IconKey } from '@/domain/icons';
import { useActions } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { CapturedMark } from './CapturedMark';
import type { GridLayout } from './gridLayout';
import { TileFace } from './TileFace';

// Longer and more tolerant than the defaults, for slow and unsteady fingers.
const LONG_PRESS_MS = 600;
const LONG_PRESS_MAX_DISTANCE = 24;

const SPRING = { damping: 18, stiffness: 420, mass: 0.7 };

interface IconTileProps {
  iconKey: IconKey;
  layout: GridLayout;
  onLongPress: (iconKey: IconKey) => void;
}

export const IconTile = memo(function IconTile({
  iconKey,
  layout,
  onLongPress,
}: IconTileProps): ReactNode {
  const { t, icons } = useLocale();
  const { captureItem } = useActions();
  const scale = useSharedValue(1);
  const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const longPress = useLongPressGesture({
    minDuration: LONG_PRESS_MS,
    maxDistance: LONG_PRESS_MAX_DISTANCE,
    disableReanimated: true,
    onActivate: () => onLongPress(iconKey),
  });

  return (
    <GestureDetector gesture={longPress}>
      <Animated.View style={springStyle}>
        <Pressable
          role="button"
          aria-label={icons[iconKey].label}
          accessibilityActions={[{ name: 'chooseDelay', label: t('capture.chooseDelay') }]}
          onAccessibilityAction={() => onLongPress(iconKey)}
          onPressIn={() => scale.set(withSpring(0.92, SPRING))}
          onPressOut={() => scale.set(withSpring(1, SPRING))}
          // With a handler of its own, Pressable does not report a long press's release as a tap.
          delayLongPress={LONG_PRESS_MS}
          onLongPress={() => onLongPress(iconKey)}
          onPress={() => void captureItem(iconKey)}
        >
          <TileFace iconKey={iconKey} layout={layout}>
            <CapturedMark iconKey={iconKey} />
          </TileFace>
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
});
