import { useEffect, useState } from 'react';
import { todayIn } from '../../../../domain/dates.js';
import { MINUTE } from '../../../../domain/durations.js';

/** The plain date in a time zone, which turns over while the screen is open. */
export const useToday = (timeZone) => {
  const [today, setToday] = useState(() => todayIn(timeZone, Date.now()));
  useEffect(() => {
    const look = () => setToday(todayIn(timeZone, Date.now()));
    const timer = setInterval(look, MINUTE);
    look();
    return () => clearInterval(timer);
  }, [timeZone]);
  return today;
};
