const WAIT_MS = 10_000;
// The browser's own timeout does not run while its permission question stands unanswered.
const UNANSWERED_MS = 20_000;

export const currentPosition = () =>
  new Promise((resolve) => {
    setTimeout(resolve, navigator.geolocation ? UNANSWERED_MS : 0, { problem: 'no_fix' });
    navigator.geolocation?.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy }),
      (error) => resolve({ problem: error.code === error.PERMISSION_DENIED ? 'refused' : 'no_fix' }),
      { enableHighAccuracy: true, timeout: WAIT_MS, maximumAge: 30_000 },
    );
  });
