export const defaultOrigin = () => window.location.origin;
