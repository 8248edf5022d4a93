import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../components/Badge';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';

const useNoBadge = () => 0;

const TabButton = ({ icon, label, useBadge = useNoBadge, active, onPress }) => {
  const { t } = useTranslation();
  const count = useBadge();
  const ink = active ? 'primary' : 'idle';
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      label={count ? t('common.withNew', { label: t(label), count }) : t(label)}
      onPress={onPress}
      className="min-h-[60px] flex-1 items-center justify-center gap-0.5"
    >
      <View>
        <Icon name={active ? icon : `${icon}-outline`} size={24} color={ink} />
        <View
          className="absolute -top-2 start-3.5 rounded-full border-2 border-surface"
          style={!count && { opacity: 0 }}
        >
          <Badge count={count} />
        </View>
      </View>
      <Text variant="meta" bold={active} color={ink} numberOfLines={1} maxFontSizeMultiplier={1.05}>
        {t(label)}
      </Text>
    </Touchable>
  );
};

export default TabButton;
