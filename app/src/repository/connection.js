import { create } from 'zustand';

/** `online` means that our server answers, which a network with a sign-in page or no credit does not give. */
export const useConnection = create(() => ({ online: true, cellular: false, foreground: true }));

export const useOnline = () => useConnection((connection) => connection.online);

export const setOnline = (online) => {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
};
