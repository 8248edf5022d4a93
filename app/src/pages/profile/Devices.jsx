import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { confirm } from '../../components/dialogs';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import { useDevices, useSignOutDevice } from '../../controllers/profile';
import { formatDateTime } from '../../helpers/format';
import { toastError } from '../../helpers/toast';

const Devices = () => {
  const { t } = useTranslation();
  const devices = useDevices();
  const signOut = useSignOutDevice({ onError: toastError });

  const renderDevice = ({ item: { id, device, createdAt, isCurrent } }) => {
    const name = device || t('profile.unknownDevice');
    const ask = async () => {
      const question = { title: t('profile.signOutDevice', { name }), action: t('more.signOut'), destructive: true };
      if (await confirm(question)) signOut.mutate(id);
    };
    return (
      <Row
        icon="phone-portrait-outline"
        title={name}
        subtitle={formatDateTime(createdAt)}
        end={
          isCurrent ? (
            <Tag tone="tint" label={t('profile.thisDevice')} className="self-center" />
          ) : (
            <Button
              small
              variant="quiet"
              title={t('more.signOut')}
              loading={signOut.isPending && signOut.variables === id}
              onPress={ask}
            />
          )
        }
      />
    );
  };

  return (
    <Screen title={t('profile.devices')}>
      <PagedList query={devices} renderItem={renderDevice} />
    </Screen>
  );
};

export default Devices;
