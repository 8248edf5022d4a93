/** An `onKeyPress` with which Enter sends. Shift+Enter, and a touch keyboard's Enter, still start a new line. */
export const sendsOnEnter = (send) => (event) => {
  const { key, shiftKey, isComposing } = event.nativeEvent;
  if (key !== 'Enter' || shiftKey || isComposing || window.matchMedia('(pointer: coarse)').matches) return;
  event.preventDefault();
  send();
};

/** A textarea, unlike a phone's input, does not grow by itself. */
export const fitToText = (textarea) => {
  textarea.style.height = '0';
  textarea.style.height = `${textarea.scrollHeight}px`;
};

export const onRightClick = (act) => ({
  onContextMenu: (event) => {
    event.preventDefault();
    act();
  },
});

/** Props for a button that leaves the focus, and so a touch keyboard, where it is. */
export const KEEPS_FOCUS = { onMouseDown: (event) => event.preventDefault() };
