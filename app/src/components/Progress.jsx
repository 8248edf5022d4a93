import { View } from 'react-native';
import Text from './Text';

/** `part` is from 0 to 1. */
const Progress = ({ label, part }) => {
  const percent = Math.round(part * 100);
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} className="gap-2 rounded-card bg-tint p-3">
      <Text color="onTint">{label}</Text>
      <View className="h-1.5 overflow-hidden rounded-full bg-surface">
        <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
};

export default Progress;
