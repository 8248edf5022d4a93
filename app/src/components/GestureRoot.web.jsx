// gesture-handler would bring reanimated with it, and a browser has its own way back.
export { Fragment as default } from 'react';
