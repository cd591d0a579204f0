import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { PictureHeading } from '@/components/PictureHeading';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAppTheme } from '@/components/theme';
import { TopBar } from '@/components/TopBar';
import { Touchable } from '@/components/Touchable';
import { ICON_KEYS, type IconKey } from '@/domain/icons';
import { MAX_FAVORITE_COUNT } from '@/domain/settings';
import { useActions, useAppState } from '@/hooks/appContext';
import { useLocale } from '@/hooks/useLocale';

import { getGridLayout } from '../capture/gridLayout';
import { TileFace } from '../capture/TileFace';
import { TileGrid } from '../capture/TileGrid';
import { TileMark } from '../capture/TileMark';

const GRID_HEIGHT = 540;

export function FavoritesScreen(): ReactNode {
  const { t, icons } = useLocale();
  const { windowWidth, fontScale } = useAppTheme();
  const { updateSettings, showToast } = useActions();
  const favoriteKeys = useAppState((state) => state.settings.favoriteIconKeys);
  const layout = getGridLayout(windowWidth, GRID_HEIGHT, fontScale);
  const widgetHelp = Platform.OS === 'android' ? ` ${t('favorites.helpWidget')}` : '';

  function toggleFavorite(iconKey: IconKey): void {
    if (favoriteKeys.includes(iconKey)) {
      void updateSettings({ favoriteIconKeys: favoriteKeys.filter((key) => key !== iconKey) });
    } else if (favoriteKeys.length < MAX_FAVORITE_COUNT) {
      void updateSettings({ favoriteIconKeys: [...favoriteKeys, iconKey] });
    } else {
      showToast(t('favorites.full'));
    }
  }

  return (
    <Screen header={<TopBar title={t('favorites.title')} />}>
      <PictureHeading
        title={t('favorites.count', { count: favoriteKeys.length, max: MAX_FAVORITE_COUNT })}
        titleVariant="bodyBold"
        body={t('favorites.help') + widgetHelp}
      />
      <TileGrid layout={layout}>
        {ICON_KEYS.map((iconKey) => {
          const { label } = icons[iconKey];
          const position = favoriteKeys.indexOf(iconKey) + 1;
          return (
            <Touchable
              key={iconKey}
              role="checkbox"
              aria-checked={position > 0}
              label={position > 0 ? t('favorites.position', { label, position }) : label}
              onPress={() => toggleFavorite(iconKey)}
            >
              <TileFace iconKey={iconKey} layout={layout}>
                {position > 0 && (
                  <TileMark>
                    <Text variant="captionBold" color="onPrimary">
                      {String(position)}
                    </Text>
                  </TileMark>
                )}
              </TileFace>
            </Touchable>
          );
        })}
      </TileGrid>
    </Screen>
  );
}
