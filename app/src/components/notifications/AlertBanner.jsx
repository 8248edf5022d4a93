import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissBanner, openAlert } from '../../controllers/alerts';
import { useAlertStage } from '../../repository/alerts';
import IconButton from '../IconButton';
import Text from '../Text';
import Touchable from '../Touchable';
import ModuleIcon from './ModuleIcon';

const SHOWN_MS = 4000;
const SHADOW = '0 4px 16px rgba(0, 0, 0, 0.22)';

/** An alert that arrives while the app is open. */
const AlertBanner = () => {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const banner = useAlertStage((stage) => stage.banner);

  useEffect(() => {
    if (!banner) return;
    AccessibilityInfo.announceForAccessibility(`${banner.title}. ${banner.body}`);
    const timer = setTimeout(dismissBanner, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) return null;
  return (
    <View
      role="status"
      className="absolute end-2 start-2 flex-row items-center rounded-sheet border border-field-border bg-surface pe-1"
      style={{ top: top + 6, boxShadow: SHADOW }}
    >
      <Touchable className="flex-1 flex-row items-center gap-3 py-2.5 ps-3" onPress={() => openAlert(banner.link)}>
        <ModuleIcon module={banner.module} />
        <View className="flex-1">
          <Text bold color="heading" numberOfLines={1}>
            {banner.title}
          </Text>
          {Boolean(banner.body) && <Text numberOfLines={2}>{banner.body}</Text>}
        </View>
      </Touchable>
      <IconButton icon="close" size={20} color="secondary" label={t('notifications.dismiss')} onPress={dismissBanner} />
    </View>
  );
};

export default AlertBanner;
