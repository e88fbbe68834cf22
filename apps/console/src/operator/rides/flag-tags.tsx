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
  cash_unpaid: 'Rider left without paying',
  long_detour: 'Much longer than the route',
  meter_left_on: 'Stood with the meter on at the end',
  shared_phone: 'Many rides at once on one phone number',
  rider_cancels_often: 'Rider keeps cancelling or not showing',
  driver_cancels_often: 'Driver’s rides keep being cancelled',
  returning_user: 'Linked to a blocked or indebted account',
  refund_declined: 'The gateway declined a refund',
  low_rating: 'Low rating',
  driver_no_progress: 'Driver was not on the way',
  driver_silent: 'Driver was out of contact',
  driver_arrived_far: 'Driver tapped Arrived far away',
  service_down: 'Service was down in the free period',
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
