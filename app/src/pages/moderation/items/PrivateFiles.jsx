import { View } from 'react-native';
import PostPhoto from '../../../components/posting/PostPhoto';
import DocumentButton from './DocumentButton';
import VoiceButton from './VoiceButton';

const drawFile = (file, index) => {
  if (file.kind === 'picture')
    return (
      <PostPhoto thumb key={file.url} isPrivate={file.url.startsWith('/media/')} url={file.url} className="h-28 w-28" />
    );
  if (file.type.startsWith('audio/')) return <VoiceButton key={file.url} url={file.url} />;
  return <DocumentButton key={file.url} file={file} number={index + 1} />;
};

const PrivateFiles = ({ files }) =>
  files.length > 0 && <View className="flex-row flex-wrap items-center gap-2">{files.map(drawFile)}</View>;

export default PrivateFiles;
