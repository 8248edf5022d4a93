import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { NOTIFICATION_MODULES } from '../../../../domain/notifications/modules.js';
import InboxButton from '../../components/notifications/InboxButton';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { useNotificationSettings } from '../../controllers/notification-settings';
import ModuleRow from './ModuleRow';
import MutedList from './MutedList';
import PauseRow from './PauseRow';
import QuietHours from './QuietHours';
import { useModuleSwitch } from './use-module-switch';
import Warnings from './Warnings';
import WhenClosed from './WhenClosed';

const Settings = ({ navigation }) => {
  const { t } = useTranslation();
  const settings = useNotificationSettings();
  const switchModule = useModuleSwitch();

  return (
    <Screen title={t('notifications.title')} actions={<InboxButton />}>
      <ScrollView contentContainerClassName="pb-6">
        <Warnings settings={settings} />
        <SectionTitle title={t('notifications.settings.tellMe')} />
        {NOTIFICATION_MODULES.map((module) => (
          <ModuleRow
            key={module}
            module={module}
            settings={settings}
            onOpen={() => navigation.navigate('ModuleNotifications', { module })}
            onSwitch={(enabled) => switchModule(module, enabled)}
          />
        ))}
        <SectionTitle title={t('notifications.settings.peace')} />
        <PauseRow settings={settings} />
        <QuietHours settings={settings} />
        <MutedList settings={settings} />
        <WhenClosed />
      </ScrollView>
    </Screen>
  );
};

export default Settings;
