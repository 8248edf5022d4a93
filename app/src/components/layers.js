import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useLayers = create(() => ({ open: [] }));

/** Counts a modal as open while it is mounted, and gives its name. */
export const useLayer = () => {
  const layer = useId();
  useEffect(() => {
    useLayers.setState(({ open }) => ({ open: [...open, layer] }));
    return () => useLayers.setState(({ open }) => ({ open: open.filter((other) => other !== layer) }));
  }, [layer]);
  return layer;
};

/** Without a `layer`, whether no modal is open. */
export const useIsTopLayer = (layer) => useLayers(({ open }) => open.at(-1) === layer);
