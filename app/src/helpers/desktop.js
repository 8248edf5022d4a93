// What a browser, a mouse and a real keyboard need. A phone needs none of it.

export const sendsOnEnter = () => undefined;

export const fitToText = () => {};

export const onRightClick = () => ({});

export const KEEPS_FOCUS = {};
