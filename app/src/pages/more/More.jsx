import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { formatPhone } from '../../../../domain/phone.js';
import Avatar from '../../components/Avatar';
import { confirm } from '../../components/dialogs';
import Icon from '../../components/Icon';
import InboxButton from '../../components/notifications/InboxButton';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import Tile from '../../components/Tile';
import Touchable from '../../components/Touchable';
import { signOut, useUnsentCount } from '../../controllers/accounts';
import { inDigitOrder } from '../../helpers/i18n';
import { useMe } from '../../repository/session';
import BlockedNotice from '../profile/BlockedNotice';
import { ROWS, TILES } from './entries';
import Preferences from './Preferences';

const More = ({ navigation }) => {
  const { t } = useTranslation();
  const me = useMe();
  const unsent = useUnsentCount();
  if (!me) return null;

  const forMe = (entries) => entries.filter(({ show }) => show?.(me) ?? true);
  const open = ({ route, params }) => navigation.navigate(route, params);
  const askToSignOut = async () => {
    const message = unsent ? t('more.unsent', { count: unsent }) : t('more.signOutHint');
    if (await confirm({ title: t('more.signOutTitle'), message, action: t('more.signOut'), destructive: true }))
      signOut();
  };

  return (
    <Screen title={t('tabs.more')} start={null} actions={<InboxButton />}>
      <BlockedNotice me={me} />
      <ScrollView contentContainerClassName="pb-4">
        <Touchable
          label={t('profile.title')}
          onPress={() => navigation.navigate('Profile')}
          className="flex-row items-center gap-4 p-4"
        >
          <Avatar name={me.name} url={me.photoUrl} size={64} />
          <View className="flex-1">
            <Text variant="header" numberOfLines={2}>
              {me.name}
            </Text>
            <Text color="secondary">{me.phone ? inDigitOrder(formatPhone(me.phone)) : me.email}</Text>
          </View>
          <Icon name="chevron-forward" size={18} color="idle" />
        </Touchable>
        <View className="flex-row flex-wrap gap-y-4 border-b border-hairline px-2 pb-4">
          {forMe(TILES).map((entry) => (
            <Tile
              key={entry.label}
              className="w-1/4"
              icon={entry.icon}
              label={t(entry.label)}
              onPress={() => open(entry)}
            />
          ))}
        </View>
        {forMe(ROWS).map((entry) => (
          <Row key={entry.label} icon={entry.icon} title={t(entry.label)} onPress={() => open(entry)} />
        ))}
        <Preferences me={me} />
        <Row destructive icon="log-out-outline" title={t('more.signOut')} end={null} onPress={askToSignOut} />
      </ScrollView>
    </Screen>
  );
};

export default More;
