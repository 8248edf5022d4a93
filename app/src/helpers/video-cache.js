import { setVideoCacheSizeAsync } from 'expo-video';

// The default is 1 GB, which a cheap phone cannot spare. It is refused while a player exists, and then stays as it was.
export const limitVideoCache = () => setVideoCacheSizeAsync(100_000_000).catch(() => {});
