import { useQuery } from '@tanstack/react-query';
import { readBatteryLimits } from '../helpers/background';
import { isChannelBlocked } from '../helpers/system-alerts';
import { useReachability } from '../repository/alerts';
import { useConnection } from '../repository/connection';
import { askPermission, checkPermission } from './alert-permission';

/** Something in the system's settings, read again whenever the user comes back from them. */
const useSystemSetting = (key, read) => {
  const enabled = useConnection((connection) => connection.foreground);
  return useQuery({ queryKey: ['system-setting', key], queryFn: read, enabled, staleTime: 0 }).data;
};

export const useBatteryLimits = () => useSystemSetting('battery', readBatteryLimits);

/** `channel` is `{module, sound}`. */
export const useChannelBlocked = (channel) => useSystemSetting(channel, () => isChannelBlocked(channel));

/** Staying reachable is useless without the permission to show alerts, so turning it on asks for that. */
export const setStayReachable = async (stayReachable) => {
  if (stayReachable && (await checkPermission()) === 'unasked') await askPermission();
  useReachability.setState({ stayReachable, offerDismissed: true });
};

export const dismissReachableOffer = () => useReachability.setState({ offerDismissed: true });
