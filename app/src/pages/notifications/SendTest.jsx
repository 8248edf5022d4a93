import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { usePermission } from '../../controllers/alert-permission';
import { useSendTest } from '../../controllers/inbox';
import { errorText } from '../../helpers/i18n';

const SendTest = ({ module, settings }) => {
  const { t } = useTranslation();
  const permission = usePermission();
  const { data, error, isPending, mutate, reset } = useSendTest();

  // What a test said no longer holds once a setting that decides it has changed.
  const deciding = JSON.stringify([settings.modules[module]?.enabled, settings.pausedUntil, settings.quietHours]);
  useEffect(reset, [deciding, reset]);

  const outcome = data && (data.silencedBy ?? (permission === 'granted' ? 'sent' : 'bannerOnly'));
  return (
    <>
      {Boolean(outcome || error) && (
        <View role="alert">
          <Notice
            tone={data?.alert ? 'tint' : 'warning'}
            icon={data?.alert ? 'checkmark-circle-outline' : 'notifications-off-outline'}
            message={
              error
                ? errorText(error)
                : t(`notifications.test.${outcome}`, { module: t(`notifications.modules.${module}`) })
            }
          />
        </View>
      )}
      <Button
        icon="paper-plane-outline"
        title={t('notifications.test.send')}
        loading={isPending}
        onPress={() => mutate(module)}
      />
    </>
  );
};

export default SendTest;
