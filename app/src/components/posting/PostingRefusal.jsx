import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorText } from '../../helpers/i18n';
import { openPath } from '../../helpers/links';
import { useMe } from '../../repository/session';
import Button from '../Button';
import Notice from '../Notice';

/** Why something was not posted. When it is for want of a phone number, it offers to add one. */
const PostingRefusal = ({ error }) => {
  const { t } = useTranslation();
  const hasPhone = Boolean(useMe()?.phone);
  const needsPhone = error?.code === 'phone_needed';
  if (!error || (needsPhone && hasPhone)) return null;
  return (
    <View role="alert" className="gap-2">
      <Notice tone="warning" icon={needsPhone ? 'call-outline' : 'alert-circle-outline'} message={errorText(error)} />
      {needsPhone && (
        <Button small variant="tint" title={t('posting.addPhone')} onPress={() => openPath('/profile/phone')} />
      )}
    </View>
  );
};

export default PostingRefusal;
