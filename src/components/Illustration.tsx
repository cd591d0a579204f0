import type { ReactNode } from 'react';
import { Image } from 'react-native';

import alarm from '../../assets/illustrations/alarm.webp';
import bell from '../../assets/illustrations/bell.webp';
import calendar from '../../assets/illustrations/calendar.webp';
import check from '../../assets/illustrations/check.webp';
import compass from '../../assets/illustrations/compass.webp';
import hourglass from '../../assets/illustrations/hourglass.webp';
import lock from '../../assets/illustrations/lock.webp';
import notebook from '../../assets/illustrations/notebook.webp';
import party from '../../assets/illustrations/party.webp';
import seedling from '../../assets/illustrations/seedling.webp';
import teacup from '../../assets/illustrations/teacup.webp';
import trophy from '../../assets/illustrations/trophy.webp';
import wrench from '../../assets/illustrations/wrench.webp';

const SOURCES = {
  alarm,
  bell,
  calendar,
  check,
  compass,
  hourglass,
  lock,
  notebook,
  party,
  seedling,
  teacup,
  trophy,
  wrench,
};

export type IllustrationName = keyof typeof SOURCES;

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export function Illustration({ name, size }: IllustrationProps): ReactNode {
  return <Image aria-hidden source={SOURCES[name]} style={{ width: size, height: size }} />;
}
