import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Chips from '../../components/Chips';
import { useUnsentVideos } from '../../controllers/fireplace';
import ChannelPicker from './ChannelPicker';
import UnsentVideo from './upload/UnsentVideo';
import VideoList from './VideoList';

const SCOPES = ['followed', 'all', 'mine'];

const Videos = ({ followsAny, scope: wanted, onScope }) => {
  const { t } = useTranslation();
  const unsent = useUnsentVideos();
  const scope = SCOPES.includes(wanted) ? wanted : SCOPES[0];
  // The picker stays after the first follow, so that several channels can be chosen.
  const [isPicking, setPicking] = useState(false);
  if (!followsAny && scope === 'followed' && !isPicking) setPicking(true);
  if (scope !== 'followed' && isPicking) setPicking(false);

  return (
    <>
      <View className="py-1">
        <Chips
          options={SCOPES.map((value) => ({ value, label: t(`fireplace.scopes.${value}`) }))}
          value={scope}
          onChange={onScope}
        />
      </View>
      {isPicking ? (
        <>
          <ChannelPicker />
          {followsAny && (
            <Button title={t('fireplace.showVideos')} className="mx-4 my-3" onPress={() => setPicking(false)} />
          )}
        </>
      ) : (
        <VideoList key={scope} scope={scope} hasUnsent={unsent.length > 0}>
          {unsent.map((item) => (
            <UnsentVideo key={item.id} item={item} />
          ))}
        </VideoList>
      )}
    </>
  );
};

export default Videos;
