import type { RideFlag } from '@ride/contract';
import type { ReactElement } from 'react';
import { Tag } from '../parts/tag';

const flagLabels: Record<RideFlag, string> = {
  poor_track: 'Poor GPS track',
  over_new_estimate: 'Fare over the new estimate',
  silent_driver: 'Driver went silent',
  cancelled_after_start: 'Cancelled after the start',
  rider_no_show: 'Rider did not show',
  doubtful_start: 'Start does not fit the track',
  cash_differs: 'Cash taken offline differs from the fare',
  far_arrival: 'Arrived far from the pickup',
  far_completion: 'Ended far from the drop-off',
  cancelled_offline_in_time: 'Cancelled in time while offline',
  driver_late: 'Driver was late',
  driver_mismatch: 'Driver or vehicle did not match',
};

export function FlagTags({ flags }: { flags: RideFlag[] }): ReactElement[] {
  return flags.map((flag) => (
    <Tag key={flag} alarming>
      {flagLabels[flag]}
    </Tag>
  ));
}
