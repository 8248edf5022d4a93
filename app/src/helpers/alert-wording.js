import { formatMoney } from './format';
import { t } from './i18n';

const MINOR = 'Minor';

/** A parameter `totalMinor`, with `currency`, also gives `total`. */
export const withPrices = (params) => {
  const amounts = Object.keys(params).filter((name) => params.currency && name.endsWith(MINOR));
  const prices = amounts.map((name) => [name.slice(0, -MINOR.length), formatMoney(params[name], params.currency)]);
  return { ...Object.fromEntries(prices), ...params };
};

/** The title and body of an alert from the server. */
export const wordAlert = ({ module, code, params }) => {
  const moduleName = t(`notifications.modules.${module}`);
  // Parameters go under `replace`, so that one named like an i18next option is only ever text.
  const options = { count: params.count, context: params.context, replace: { moduleName, ...withPrices(params) } };
  return {
    title: t(`alerts.${code}.title`, { ...options, defaultValue: moduleName }),
    body: t(`alerts.${code}.body`, { ...options, defaultValue: '' }),
  };
};
