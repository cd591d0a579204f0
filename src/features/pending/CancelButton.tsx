import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { PictureFrame } from '@/components/PictureFrame';
import { SPACING } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { isDue, type PostponedItem } from '@/domain/item';
import { useLocale } from '@/hooks/useLocale';

interface CancelButtonProps {
  item: PostponedItem;
  onPress: () => void;
}

export function CancelButton({ item, onPress }: CancelButtonProps): ReactNode {
  const { t, icons } = useLocale();
  const label = t('pending.cancelRow', { picture: icons[item.iconKey].description });
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <PictureFrame size={44} color={isDue(item) ? 'brandContainer' : 'surfaceVariant'} isRound>
        <Icon name="close" color={isDue(item) ? 'onBrand' : 'textSecondary'} />
      </PictureFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: SPACING.md, right: 6, alignItems: 'center' },
});
