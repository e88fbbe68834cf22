import { useEffect, useState } from 'react';

import { serverNow } from '@/services/server-time';

/** The server's time, renewed every `everyMs`. Use it in the smallest component that shows it. */
export function useServerNow(everyMs = 1000): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
