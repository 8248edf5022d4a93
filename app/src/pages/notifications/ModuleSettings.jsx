import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { NOTIFICATION_MODULES } from '../../../../domain/notifications/modules.js';
import { isKindOn, moduleSettings } from '../../../../domain/notifications/settings.js';
import EmptyState from '../../components/EmptyState';
import ModuleIcon from '../../components/notifications/ModuleIcon';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import SwitchRow from '../../components/SwitchRow';
import { changeModule, useNotificationSettings } from '../../controllers/notification-settings';
import { useChannelBlocked } from '../../controllers/reachability';
import SendTest from './SendTest';
import { useModuleSwitch } from './use-module-switch';
import Warnings from './Warnings';

const ModuleSettings = ({ route }) => {
  const { t } = useTranslation();
  const say = (key, params) => t(`notifications.settings.${key}`, params);
  const { module } = route.params;
  const settings = useNotificationSettings();
  const switchModule = useModuleSwitch();
  const { enabled, sound, preview } = moduleSettings(settings, module);
  const isBlocked = useChannelBlocked({ module, sound });

  if (!NOTIFICATION_MODULES.includes(module)) {
    return (
      <Screen title={t('notifications.title')}>
        <EmptyState icon="notifications-off-outline" message={say('unknownModule')} />
      </Screen>
    );
  }

  const name = t(`notifications.modules.${module}`);
  const kinds = settings.kinds?.[module] ?? [];
  return (
    <Screen title={name} footer={<SendTest module={module} settings={settings} />}>
      <ScrollView contentContainerClassName="pb-4">
        <Warnings settings={settings} blockedChannel={isBlocked && { module, sound }} />
        <SwitchRow
          className="border-b border-hairline py-4"
          start={<ModuleIcon module={module} dimmed={!enabled} />}
          title={say('allow', { name })}
          subtitle={!enabled && say('offHint', { name })}
          value={enabled}
          onChange={(on) => switchModule(module, on)}
        />
        {kinds.length > 0 && <SectionTitle title={say('kinds')} />}
        {kinds.map((kind) => (
          <SwitchRow
            key={kind}
            title={t(`alertKinds.${module}.${kind}`)}
            disabled={!enabled}
            value={isKindOn(settings, module, kind)}
            onChange={(on) => changeModule(module, { kinds: { [kind]: on } })}
          />
        ))}
        <SectionTitle title={say('how')} />
        <SwitchRow
          icon="volume-medium-outline"
          title={say('sound')}
          disabled={!enabled}
          value={sound}
          onChange={(on) => changeModule(module, { sound: on })}
        />
        <SwitchRow
          icon="eye-outline"
          title={say('preview')}
          subtitle={say('previewHint')}
          disabled={!enabled}
          value={preview}
          onChange={(on) => changeModule(module, { preview: on })}
        />
      </ScrollView>
    </Screen>
  );
};

export default ModuleSettings;
