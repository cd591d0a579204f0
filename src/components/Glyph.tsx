import type { ReactNode } from 'react';
import { Image } from 'react-native';

import type { IconKey } from '@/domain/icons';

import { GLYPH_SOURCES } from './glyphSources';

/** The small images are sharp up to this size on a 3x screen. */
const MAX_SMALL_SIZE = 72;

interface GlyphProps {
  iconKey: IconKey;
  size: number;
}

/** Hidden from screen readers: the caller decides whether the label may be spoken. */
export function Glyph({ iconKey, size }: GlyphProps): ReactNode {
  const source = GLYPH_SOURCES[iconKey][size <= MAX_SMALL_SIZE ? 'small' : 'large'];
  return (
    <Image aria-hidden source={source} fadeDuration={0} style={{ width: size, height: size }} />
  );
}
