import { serverNow } from '@/services/server-time';
import { useDutyHealth } from '@/stores/duty';
import { usePosition } from '@/stores/position';

const restartAfterMs = 15_000;
const checkEveryMs = 1000;

/**
 * A source can say that it started and then send nothing. A parked one goes quiet too, but answers
 * a restart with a fix, so the driver is warned only when a restart has not helped.
 * Returns a function that stops watching.
 */
export function watchGps(restart: () => void): () => void {
  let quietSince = serverNow();
  let restarted = false;

  const unsubscribe = usePosition.subscribe(({ fix }, before) => {
    if (!fix || fix === before.fix) return;
    quietSince = serverNow();
    restarted = false;
    useDutyHealth.setState({ gpsSilent: false });
  });
  const timer = setInterval(() => {
    if (serverNow() - quietSince < restartAfterMs) return;
    useDutyHealth.setState({ gpsSilent: restarted });
    quietSince = serverNow();
    restarted = true;
    restart();
  }, checkEveryMs);

  return () => {
    unsubscribe();
    clearInterval(timer);
    useDutyHealth.setState({ gpsSilent: false });
  };
}
