import type { ReactNode } from 'react';

import { type IconKey, TILE_COLORS } from '@/domain/icons';

import { Glyph } from './Glyph';
import { PictureFrame } from './PictureFrame';

interface GlyphTileProps {
  iconKey: IconKey;
  size?: number;
}

export function GlyphTile({ iconKey, size = 56 }: GlyphTileProps): ReactNode {
  return (
    <PictureFrame size={size} color={TILE_COLORS[iconKey]}>
      <Glyph iconKey={iconKey} size={Math.round(size * 0.7)} />
    </PictureFrame>
  );
}
