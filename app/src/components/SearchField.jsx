import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';

const SearchField = ({ value, onChangeText, placeholder, className, ...input }) => {
  const { t } = useTranslation();
  return (
    <View className={clsx('min-h-11 flex-row items-center gap-2 rounded-full bg-quiet ps-4', className)}>
      <Icon name="search" size={18} color="secondary" />
      <Input
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        enterKeyHint="search"
        autoCorrect={false}
        maxLength={100}
        className="min-h-11 flex-1 px-0"
        {...input}
      />
      {Boolean(value) && (
        <IconButton
          icon="close-circle"
          size={20}
          color="secondary"
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

export default SearchField;
