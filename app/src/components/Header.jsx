import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from './IconButton';
import Text from './Text';
import { useAndroidBack } from './use-android-back';
import { useGoBack } from './use-go-back';

/** `start` replaces the back button. `children` replace the centred title and take all the room. */
const Header = ({ title, subtitle, start, onBack, actions, children }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  useAndroidBack(Boolean(onBack), onBack);
  const [actionsWidth, setActionsWidth] = useState(0);
  const lead =
    start === undefined ? <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack ?? goBack} /> : start;
  // Equal sides keep the title centred until one of them needs more room.
  const side = children ? 'flex-row items-center' : 'grow basis-0 flex-row items-center';
  return (
    <View className="min-h-[50px] flex-row items-center border-b border-hairline px-1">
      <View className={side} style={!children && { minWidth: 44 }}>
        {lead}
      </View>
      {children ? (
        <View className="flex-1 flex-row items-center">{children}</View>
      ) : (
        <View className="shrink items-center px-1">
          <Text variant="header" role="heading" numberOfLines={1}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="meta" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
      )}
      <View className={`${side} justify-end`} style={!children && { minWidth: actionsWidth }}>
        <View
          className="flex-row items-center"
          onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}
        >
          {actions}
        </View>
      </View>
    </View>
  );
};

export default Header;
