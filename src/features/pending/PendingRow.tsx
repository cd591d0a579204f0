import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createStyleHook, RADIUS, SPACING } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import type { PostponedItem } from '@/domain/item';
import { useActions } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { PendingCard } from './PendingCard';

interface PendingRowProps {
  item: PostponedItem;
  onCancelRequest: (item: PostponedItem) => void;
}

/** A swipe only uncovers Cancel, so an unsteady scroll cannot lose a task. */
export const PendingRow = memo(function PendingRow({
  item,
  onCancelRequest,
}: PendingRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  const { cancelItem } = useActions();
  const [isSwiped, setIsSwiped] = useState(false);

  const renderCancelAction = (): ReactNode => (
    <View aria-hidden={!isSwiped} style={styles.actionArea}>
      <Touchable
        label={t('common.cancel')}
        disabled={!isSwiped}
        onPress={() => cancelItem(item.id)}
        style={styles.action}
      >
        <Icon name="close-circle" size={26} color="error" />
        <Text variant="bodyBold" color="error">
          {t('common.cancel')}
        </Text>
      </Touchable>
    </View>
  );

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={renderCancelAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.row}
    >
      <PendingCard item={item} isSwiped={isSwiped} onCancelRequest={() => onCancelRequest(item)} />
    </ReanimatedSwipeable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: { marginBottom: SPACING.md, overflow: 'visible' },
  actionArea: { paddingLeft: SPACING.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    minWidth: 92,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.errorContainer,
  },
}));
