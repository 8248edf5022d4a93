/** Someone's video, unless it has stalled: a frozen face looks like a dead call. */
export const pictureOf = (person, link) =>
  person?.hasCamera && link?.isConnected && !link.isStalled ? link.stream : null;

export const isVideoPaused = (person, link) => Boolean(person?.hasCamera && link?.isConnected && link.isStalled);
