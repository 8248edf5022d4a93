/** A browser goes on recording with its screen off. */
export const useKeepAwake = () => {};
