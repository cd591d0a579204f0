import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import type { IconKey } from '@/domain/icons';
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
  onPress: (iconKey: IconKey) => void;
  onLongPress: (iconKey: IconKey) => void;
}

export const IconTile = memo(function IconTile({
  iconKey,
  layout,
  onPress,
  onLongPress,
}: IconTileProps): ReactNode {
  const { t, icons } = useLocale();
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
          onPress={() => onPress(iconKey)}
        >
          <TileFace iconKey={iconKey} layout={layout}>
            <CapturedMark iconKey={iconKey} />
          </TileFace>
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
});
