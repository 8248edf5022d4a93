import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { systemClock } from '../../helpers/clock';
import { formatDuration } from '../../helpers/format';

const REFRESH_MS = 500;

/** The timer while people talk, and otherwise what is happening. */
export const useCallStatus = ({ phase, since, reason }) => {
  const { t } = useTranslation();
  const [now, setNow] = useState(systemClock.elapsed);
  useEffect(() => {
    const timer = setInterval(() => setNow(systemClock.elapsed()), REFRESH_MS);
    return () => clearInterval(timer);
  }, []);
  if (phase === 'active') return formatDuration(Math.floor(Math.max(0, now - since) / 1000));
  return phase === 'ended' ? t(`calls.endings.${reason}`) : t(`calls.phases.${phase}`);
};
