export const applyWriting = (language, direction) => {
  document.documentElement.lang = language;
  document.documentElement.dir = direction;
  document.documentElement.style.setProperty('--line-start', direction === 'rtl' ? 'right' : 'left');
};

/** CSS's own `start` follows each text, which would put a Latin name on the far side of an Arabic list. */
export const LINE_START = 'var(--line-start)';

export const deviceLanguages = () => navigator.languages;

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;
