import type { ReactElement } from 'react';

import { RoundButton } from '@/components/common/round-button';

export function RecentreButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return <RoundButton kind="floating" icon="crosshairs-gps" label={label} onPress={onPress} />;
}
