import { ScrollView, View } from 'react-native';
import Chip from './Chip';

/**
 * `options` are `{value, label, icon?}`. `value` is the chosen one, or a list of them; `onChange` gets the one tapped.
 * They scroll sideways from the screen's edge, or `wrap` inside a form.
 */
const Chips = ({ options, value, onChange, wrap }) => {
  const chips = options.map(({ value: own, ...option }) => (
    <Chip key={String(own)} {...option} selected={[value].flat().includes(own)} onPress={() => onChange(own)} />
  ));
  if (wrap) return <View className="flex-row flex-wrap gap-x-2">{chips}</View>;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {chips}
      </ScrollView>
    </View>
  );
};

export default Chips;
