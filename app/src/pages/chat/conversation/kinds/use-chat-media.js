import { useState } from 'react';
import { useMediaUri } from '../../../../controllers/media';
import { useDataSaver } from '../../../../repository/device-settings';

/** A message's file. Under the data saver it waits for `download()`, which also tries again after a failure. */
export const useChatMedia = (url) => {
  const saving = useDataSaver();
  const [asked, setAsked] = useState(false);
  const { retry, ...media } = useMediaUri(url, { isPrivate: true, enabled: asked || !saving });
  return { ...media, download: () => (saving && !asked ? setAsked(true) : retry()) };
};
