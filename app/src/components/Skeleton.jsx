import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Grey rows that stand in while a list or a page loads. */
const Skeleton = ({ rows = 7 }) => {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="shrink gap-5 overflow-hidden p-4">
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="flex-row items-center gap-3" style={{ opacity: 1 - row / (rows + 2) }}>
          <View className="h-12 w-12 rounded-card bg-quiet" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-1/2 rounded-full bg-quiet" />
            <View className="h-3 w-4/5 rounded-full bg-quiet" />
          </View>
        </View>
      ))}
    </View>
  );
};

export default Skeleton;
