import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '../../helpers/format';
import { useMe } from '../../repository/session';
import Avatar from '../Avatar';
import Button from '../Button';
import IconButton from '../IconButton';
import ReportSheet from '../ReportSheet';
import Stars from '../Stars';
import Text from '../Text';
import ReplySheet from './ReplySheet';

/** One rating with its reply. Whoever was rated can answer it here. */
const Review = ({ review }) => {
  const { t } = useTranslation();
  const me = useMe();
  const [sheet, setSheet] = useState(null);
  const { rater, stars, comment, reply } = review;
  const name = rater.name || t('ratings.formerMember');
  const close = () => setSheet(null);

  return (
    <View className="flex-row gap-3">
      <Avatar name={rater.name} url={rater.photoUrl} size={36} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-start">
          <View className="flex-1 gap-0.5">
            <Text bold color="heading" numberOfLines={1}>
              {name}
            </Text>
            <View className="flex-row items-center gap-2">
              <Stars value={stars} />
              <Text variant="meta">{formatDate(review.createdAt)}</Text>
            </View>
          </View>
          {Boolean(comment) && rater.id !== me.id && (
            <IconButton
              icon="flag-outline"
              size={16}
              color="idle"
              label={t('ratings.report')}
              className="-my-1 -me-3"
              onPress={() => setSheet('report')}
            />
          )}
        </View>
        {Boolean(comment) && <Text>{comment}</Text>}
        {Boolean(reply) && (
          <View className="mt-1 rounded-card bg-quiet px-3 py-2">
            <Text variant="meta" bold>
              {t('ratings.replyLabel')}
            </Text>
            <Text>{reply}</Text>
          </View>
        )}
        {review.ownerId === me.id && !review.repliedAt && (
          <>
            <Button
              small
              variant="quiet"
              title={t('ratings.reply')}
              className="self-start"
              onPress={() => setSheet('reply')}
            />
            <ReplySheet visible={sheet === 'reply'} review={review} name={name} onClose={close} />
          </>
        )}
      </View>
      {sheet === 'report' && <ReportSheet targetType="rating" targetId={review.id} onClose={close} />}
    </View>
  );
};

export default Review;
