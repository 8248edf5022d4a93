import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { isKindOn, moduleSettings } from '../../../../domain/notifications/settings.js';
import ModuleIcon from '../../components/notifications/ModuleIcon';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';

const summarise = (t, settings, module) => {
  const { enabled, sound } = moduleSettings(settings, module);
  if (!enabled) return t('notifications.settings.off');
  const count = (settings.kinds?.[module] ?? []).filter((kind) => !isKindOn(settings, module, kind)).length;
  const state = count ? t('notifications.settings.someOff', { count }) : t('notifications.settings.allOn');
  return sound ? state : t('notifications.settings.noSound', { state });
};

/** As in the phone's own settings: the words open the module's options, and the switch beside them turns it off. */
const ModuleRow = ({ module, settings, onOpen, onSwitch }) => {
  const { t } = useTranslation();
  const name = t(`notifications.modules.${module}`);
  const { enabled } = moduleSettings(settings, module);
  return (
    <View className="flex-row items-center">
      <Row
        className="flex-1"
        titleGrowth={1.1}
        start={<ModuleIcon module={module} dimmed={!enabled} />}
        title={name}
        subtitle={summarise(t, settings, module)}
        label={t('notifications.settings.options', { name })}
        onPress={onOpen}
      />
      <View className="h-7 w-px bg-field-border" />
      <Touchable
        role="switch"
        label={name}
        aria-checked={enabled}
        className="justify-center self-stretch pe-4 ps-3"
        onPress={() => onSwitch(!enabled)}
      >
        <View aria-hidden pointerEvents="none">
          <Switch value={enabled} />
        </View>
      </Touchable>
    </View>
  );
};

export default ModuleRow;
