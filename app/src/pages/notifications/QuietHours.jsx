import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QUIET_HOURS_EXCEPTIONS } from '../../../../domain/notifications/modules.js';
import Button from '../../components/Button';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import { changeSettings } from '../../controllers/notification-settings';
import TimeField from '../../components/TimeField';

const EXCEPTION_ICONS = { allowOrders: 'receipt-outline', allowCalls: 'call-outline' };

const cityOf = (timeZone) => timeZone.split('/').at(-1).replaceAll('_', ' ');

const QuietHours = ({ settings: { quietHours, timeZone } }) => {
  const { t } = useTranslation();
  const say = (key, params) => t(`notifications.quiet.${key}`, params);
  const { enabled, from, to } = quietHours;
  const phoneZone = Intl.DateTimeFormat().resolvedOptions().timeZone ?? timeZone;
  const change = (changes) => changeSettings({ quietHours: changes });

  return (
    <>
      <SwitchRow
        icon="moon-outline"
        title={say('title')}
        subtitle={say('hint')}
        value={enabled}
        onChange={(on) => changeSettings({ quietHours: { enabled: on }, ...(on && { timeZone: phoneZone }) })}
      />
      {enabled && (
        <>
          <View className="gap-2 px-4 pb-2 pt-1">
            <View className="flex-row gap-3">
              <TimeField label={say('from')} value={from} other={to} onChange={(time) => change({ from: time })} />
              <TimeField
                label={say(to < from ? 'toNextDay' : 'to')}
                value={to}
                other={from}
                onChange={(time) => change({ to: time })}
              />
            </View>
            <Text variant="meta">{say('zone', { zone: cityOf(timeZone) })}</Text>
            {phoneZone !== timeZone && (
              <Button
                small
                variant="tint"
                title={say('useZone', { zone: cityOf(phoneZone) })}
                onPress={() => changeSettings({ timeZone: phoneZone })}
              />
            )}
          </View>
          {Object.keys(QUIET_HOURS_EXCEPTIONS).map((name) => (
            <SwitchRow
              key={name}
              icon={EXCEPTION_ICONS[name]}
              title={say(name)}
              value={quietHours[name]}
              onChange={(on) => change({ [name]: on })}
            />
          ))}
        </>
      )}
    </>
  );
};

export default QuietHours;
