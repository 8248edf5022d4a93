import { memo } from 'react';
import { View } from 'react-native';
import Text from '../Text';

const GridRow = ({ row: { title, items, length }, Cell, onPick }) =>
  title ? (
    <View className="justify-end px-3" style={{ height: length }}>
      <Text variant="meta" bold role="heading" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
    </View>
  ) : (
    <View className="flex-row">
      {items.map((item) => (
        <Cell key={item.id} item={item} size={length} onPick={onPick} />
      ))}
    </View>
  );

export default memo(GridRow);
