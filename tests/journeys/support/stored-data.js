import path from 'node:path';

/** Each folder here holds what a release stored, on the server and on a phone. They never change. */
export const FIXTURES = path.join(import.meta.dirname, '../../fixtures');

export const UNSENT_MESSAGE = 'Written with no signal';
export const UNSENT_NOTE = 'Buy salt';
