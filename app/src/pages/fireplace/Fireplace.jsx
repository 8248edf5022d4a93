import { useTranslation } from 'react-i18next';
import FloatingButton from '../../components/FloatingButton';
import IconButton from '../../components/IconButton';
import Resource from '../../components/Resource';
import Screen from '../../components/Screen';
import TextTabs from '../../components/TextTabs';
import { useViewer } from '../../controllers/fireplace';
import Events from './events/Events';
import Videos from './Videos';

const Fireplace = ({ route, navigation }) => {
  const { t } = useTranslation();
  const viewer = useViewer();
  const { tab, scope } = route.params ?? {};
  const showsEvents = tab === 'events';
  const tabs = [
    { value: 'videos', label: t('fireplace.videos') },
    { value: 'events', label: t('fireplace.events') },
  ];

  const actions = (
    <>
      <IconButton
        icon="albums-outline"
        label={t('fireplace.channels')}
        onPress={() => navigation.navigate('Channels')}
      />
      <IconButton
        icon="cloud-upload-outline"
        label={t('fireplace.upload.title')}
        onPress={() => navigation.navigate('UploadVideo')}
      />
    </>
  );

  return (
    <Screen title={t('tabs.fireplace')} actions={actions}>
      <TextTabs
        tabs={tabs}
        value={showsEvents ? 'events' : 'videos'}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
      {showsEvents ? (
        <>
          <Events />
          <FloatingButton icon="add" label={t('fireplace.event.new')} onPress={() => navigation.navigate('NewEvent')} />
        </>
      ) : (
        <Resource query={viewer}>
          {({ followedCount }) => (
            <Videos
              followsAny={followedCount > 0}
              scope={scope}
              onScope={(value) => navigation.setParams({ scope: value })}
            />
          )}
        </Resource>
      )}
    </Screen>
  );
};

export default Fireplace;
