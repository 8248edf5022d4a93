import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCall } from '../../repository/call';
import { useMe } from '../../repository/session';
import PersonTile from './PersonTile';
import { isVideoPaused, pictureOf } from './picture-of';

const GroupGrid = ({ others }) => {
  const { t } = useTranslation();
  const { links, preview, facing, isMuted } = useCall();
  const me = useMe();

  const noteOn = (person, link) =>
    link?.isConnected ? isVideoPaused(person, link) && t('calls.videoPaused') : t('calls.phases.connecting');
  const tiles = [
    ...others.map((person) => {
      const link = links[person.id];
      return (
        <PersonTile key={person.id} person={person} stream={pictureOf(person, link)} note={noteOn(person, link)} />
      );
    }),
    <PersonTile
      key="own"
      person={{ ...me, isMuted }}
      caption={t('calls.you')}
      stream={preview}
      isMirrored={facing === 'user'}
    />,
  ];
  const firstRow = tiles.length > 3 ? 2 : 1;

  return (
    <View className="flex-1 gap-2 px-2">
      <View className="flex-1 flex-row gap-2">{tiles.slice(0, firstRow)}</View>
      <View className="flex-1 flex-row gap-2">{tiles.slice(firstRow)}</View>
    </View>
  );
};

export default GroupGrid;
