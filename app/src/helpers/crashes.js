import { BUGSNAG_KEY } from './settings';

/** Error messages can quote what was typed, so a report keeps only the kind of error and where it arose. */
const withoutPersonalData = (event) => {
  for (const error of event.errors) error.errorMessage = '';
  event.breadcrumbs = [];
  event.request = {};
};

// Loaded only with a key: the import itself looks for native modules.
const bugsnag = BUGSNAG_KEY
  ? require('@bugsnag/expo').default.start({
      apiKey: BUGSNAG_KEY,
      autoTrackSessions: false,
      collectUserIp: false,
      enabledBreadcrumbTypes: [],
      onError: withoutPersonalData,
    })
  : null;

export const reportCrash = (error) => bugsnag?.notify(error);
