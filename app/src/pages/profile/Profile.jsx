import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { formatPhone } from '../../../../domain/phone.js';
import Button from '../../components/Button';
import EditableAvatar from '../../components/EditableAvatar';
import ProfileHead from '../../components/ProfileHead';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import SwitchRow from '../../components/SwitchRow';
import { useSheet } from '../../components/use-sheet';
import { useUpdateMe } from '../../controllers/accounts';
import { useSetPhoto } from '../../controllers/profile';
import { inDigitOrder } from '../../helpers/i18n';
import { toastError } from '../../helpers/toast';
import { useMe } from '../../repository/session';
import { joinFacts } from '../market/stall-facts';
import Preferences from '../more/Preferences';
import BlockedNotice from './BlockedNotice';
import MyData from './MyData';
import NameSheet from './NameSheet';
import Roles from './Roles';

const Profile = ({ navigation }) => {
  const { t } = useTranslation();
  const me = useMe();
  const updateMe = useUpdateMe();
  const setPhoto = useSetPhoto({ onError: toastError });
  const [sheet, openSheet] = useSheet();
  if (!me) return null;

  const photoUrl = setPhoto.isPending ? setPhoto.variables : me.photoUrl;
  return (
    <Screen title={t('profile.title')}>
      <BlockedNotice me={me} />
      <ScrollView contentContainerClassName="pb-4">
        <ProfileHead
          avatar={
            <EditableAvatar
              label={t('profile.changePhoto')}
              name={me.name}
              url={photoUrl}
              size={80}
              onChange={setPhoto.mutate}
            />
          }
          name={me.name}
          note={joinFacts(me.phone && inDigitOrder(formatPhone(me.phone)), me.email)}
          end={
            <Button
              small
              variant="quiet"
              title={t('profile.changeName')}
              onPress={() => openSheet(NameSheet, { name: me.name })}
            />
          }
        />
        <SectionTitle title={t('profile.work')} />
        <Roles me={me} />
        <SectionTitle title={t('profile.account')} />
        {me.phone ? (
          <SwitchRow
            icon="search-outline"
            title={t('profile.findable')}
            value={me.isFindable}
            onChange={(isFindable) => updateMe.mutate({ isFindable }, { onError: toastError })}
          />
        ) : (
          <Row
            icon="call-outline"
            title={t('profile.addPhone')}
            subtitle={t('profile.addPhoneHint')}
            onPress={() => navigation.navigate('AddPhone')}
          />
        )}
        <Preferences me={me} />
        <Row
          icon="phone-portrait-outline"
          title={t('profile.devices')}
          onPress={() => navigation.navigate('Devices')}
        />
        <MyData />
      </ScrollView>
      {sheet}
    </Screen>
  );
};

export default Profile;
