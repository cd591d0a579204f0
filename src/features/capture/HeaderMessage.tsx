import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import {
  BRAND_COLORS,
  createStyleHook,
  getFontStyle,
  RADIUS,
  SPACING,
  useAppTheme,
} from '@/components/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Banner } from '@/state/appState';

import { useHeaderMessage } from './useHeaderMessage';

/** Beside Undo, a longer value than "60:00" needs the smaller type. */
const MAX_LARGE_VALUE_LENGTH = 5;

export function HeaderMessage({ banner }: { banner: Banner | null }): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useAppTheme();
  const { caption, value, isHighlighted = false, announcement = null } = useHeaderMessage(banner);
  const isLongValue = banner?.kind === 'captured' && value.length > MAX_LARGE_VALUE_LENGTH;
  useAnnouncement(announcement);

  return (
    <View accessible role="heading" aria-label={`${caption} ${value}`} style={styles.message}>
      {!isLargeText && (
        <Text variant="caption" color="onBrand">
          {caption}
        </Text>
      )}
      <View style={[styles.value, isHighlighted && styles.highlight]}>
        {isLargeText && banner !== null && (
          <Icon name="checkmark-circle" size={26} color="onBrand" />
        )}
        <Text
          variant={isLongValue ? 'heading' : 'title'}
          color={isHighlighted ? 'onHighlight' : 'onBrand'}
        >
          {value}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ fontScale }) => ({
  message: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', paddingLeft: SPACING.xs },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: getFontStyle('title', fontScale).lineHeight,
    marginTop: 2,
  },
  highlight: {
    paddingHorizontal: 10,
    borderRadius: RADIUS.sm,
    backgroundColor: BRAND_COLORS.highlight,
  },
}));
