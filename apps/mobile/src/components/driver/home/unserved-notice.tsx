import { bearing, limits, metresBetween, type UnservedArea } from '@ride/contract';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/notice';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';
import { usePosition } from '@/stores/position';

const directions = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
const roundedToM = 500;

/** What the map's nearest circle says, in words, also for a phone without a map. */
export function UnservedNotice({ area }: { area: UnservedArea }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const text = usePosition(({ fix }) => {
    const count = area.riders;
    const metres = fix ? metresBetween(fix, area) : 0;
    if (!fix || metres < 0.75 * limits.unservedAreaM) return t('pickup.unserved.here', { count });
    const distance = format.distance(Math.round(metres / roundedToM) * roundedToM);
    const direction = t(`pickup.unserved.directions.${directions[Math.round(bearing(fix, area) / 45) % 8]}`);
    return t('pickup.unserved.nearest', { count, distance, direction });
  });
  return <Notice icon="hail" text={text} />;
}
