import { type ReactNode, useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { Choice, CHOICE_INSET } from '@/components/Choice';
import { ChoiceGroup } from '@/components/ChoiceGroup';
import { createStyleHook, MIN_TARGET_SIZE, SPACING, useAppTheme } from '@/components/theme';
import type { IconKey } from '@/domain/icons';
import { getSuggestions } from '@/domain/suggestions';
import { useLocale } from '@/hooks/useLocale';
import { useRecentHistory } from '@/hooks/useRecentHistory';

interface SuggestionChipsProps {
  iconKey: IconKey;
  onSelect: (text: string) => void;
}

export function SuggestionChips({ iconKey, onSelect }: SuggestionChipsProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useAppTheme();
  const { starterPhrases } = useLocale().icons[iconKey];
  const history = useRecentHistory();
  // Nothing is shown until history has loaded, so that no chip moves under a finger.
  const suggestions = useMemo(
    () => (history === null ? [] : getSuggestions(history, iconKey, starterPhrases)),
    [history, iconKey, starterPhrases],
  );

  const chips = suggestions.map(({ text, isRecent }) => (
    <Choice
      key={text}
      shape="pill"
      label={text}
      icon={isRecent ? 'time-outline' : undefined}
      onPress={() => onSelect(text)}
      style={styles.chip}
    />
  ));

  if (isLargeText) return <ChoiceGroup>{chips}</ChoiceGroup>;
  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {chips}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ windowWidth }) => ({
  container: {
    minHeight: MIN_TARGET_SIZE,
    marginHorizontal: -SPACING.lg,
    marginVertical: -SPACING.sm,
  },
  content: { alignItems: 'center', paddingHorizontal: SPACING.lg - CHOICE_INSET },
  chip: { maxWidth: windowWidth - 2 * SPACING.lg },
}));
