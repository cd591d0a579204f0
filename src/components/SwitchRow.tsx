import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';

import { Row, type RowProps } from './Row';
import { createStyleHook, RADIUS } from './theme';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowProps, 'icon' | 'title' | 'note'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, because the system's own control is under the minimum size. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const offset = isOn ? THUMB_TRAVEL : 0;
  const translateX = useAnimatedNumber(offset, 160, offset);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  return (
    <Row
      {...rowProps}
      role="switch"
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      control={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outlineStrong,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.pill, backgroundColor: colors.onBrand },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
