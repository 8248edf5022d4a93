import { useTranslation } from 'react-i18next';
import { earlier, HOUR } from '../../../../../domain/durations.js';
import { FIREPLACE_LIMITS } from '../../../../../domain/limits/fireplace.js';
import { FLOATING_ROOM } from '../../../components/FloatingButton';
import PagedList from '../../../components/PagedList';
import { useSheet } from '../../../components/use-sheet';
import { useEvents } from '../../../controllers/fireplace';
import { useOnline } from '../../../repository/connection';
import EventCard from './EventCard';

const isToCome = ({ startsAt }) => new Date(startsAt) > earlier(new Date(), FIREPLACE_LIMITS.eventHours * HOUR);

const Events = () => {
  const { t } = useTranslation();
  const events = useEvents();
  const isOnline = useOnline();
  const [sheet, openSheet] = useSheet();
  return (
    <>
      <PagedList
        query={events}
        // A cached list may be days old.
        items={isOnline ? events.items : events.items.filter(isToCome)}
        renderItem={({ item }) => <EventCard event={item} openSheet={openSheet} />}
        contentContainerStyle={FLOATING_ROOM}
        empty={{ icon: 'calendar-outline', message: t('fireplace.event.none') }}
      />
      {sheet}
    </>
  );
};

export default Events;
