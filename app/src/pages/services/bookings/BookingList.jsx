import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Avatar from '../../../components/Avatar';
import Icon from '../../../components/Icon';
import PagedList from '../../../components/PagedList';
import Row from '../../../components/Row';
import { useBookings } from '../../../controllers/bookings';
import Booking from './Booking';

/** One side's `open` or past bookings, each under the other person's name, which leads to their chat. */
const BookingList = ({ as, open, action }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bookings = useBookings(as, open);

  const renderBooking = ({ item }) => {
    const other = as === 'provider' ? item.customer : item.provider;
    const name = other.name || t('messageText.deletedAccount');
    return (
      <View className="mx-4 mt-3 rounded-card border border-field-border">
        <Row
          start={<Avatar name={other.name} url={other.photoUrl} size={32} />}
          title={name}
          label={t('bookings.chatWith', { name })}
          end={<Icon name="chatbubble-outline" size={20} color="primary" />}
          className="border-b border-hairline"
          onPress={() => navigation.navigate('Conversation', { id: item.conversationId })}
        />
        <Booking data={item} className="p-4" />
      </View>
    );
  };

  return (
    <PagedList
      query={bookings}
      renderItem={renderBooking}
      contentContainerStyle={{ paddingBottom: 16 }}
      empty={{ icon: 'calendar-outline', message: t(open ? `bookings.none.${as}` : 'bookings.none.past'), action }}
    />
  );
};

export default BookingList;
