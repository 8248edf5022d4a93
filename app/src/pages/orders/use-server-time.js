import { useEffect, useState } from 'react';
import { useDeviceSettings } from '../../repository/device-settings';

/** The server's time in milliseconds, read again every `everyMs`. Deadlines are the server's, and phones' clocks drift. */
export const useServerTime = (everyMs = 30_000) => {
  const lagMs = useDeviceSettings(({ clockLagMs }) => clockLagMs);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now + lagMs;
};
