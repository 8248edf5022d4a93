export const applyWriting = (language, direction) => {
  document.documentElement.lang = language;
  document.documentElement.dir = direction;
};

export const deviceLanguages = () => navigator.languages;

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;
