import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Sheet from '../../../components/Sheet';
import { currentCatalogue, useUnsentEdits } from '../../../controllers/my-stall';
import { errorText } from '../../../helpers/i18n';
import { useOnline } from '../../../repository/connection';
import Progress from '../../../components/Progress';

const subjectOf = ({ productId, fields, rows }, t) => {
  if (rows) return t('myStall.unsent.list', { count: rows.length });
  const product = currentCatalogue().products.find(({ id }) => id === productId);
  return product?.title ?? fields?.title ?? t('myStall.title');
};

/** Says what the server does not have yet. A quick edit on a good signal shows nothing, so that the list never jumps. */
const Unsent = ({ isLive }) => {
  const { t } = useTranslation();
  const online = useOnline();
  const { waiting, failed, retry, discard } = useUnsentEdits();
  const [looking, setLooking] = useState(false);
  const list = waiting.find(({ payload }) => payload.type === 'list')?.payload;
  const closeAfter = (action) => () => {
    setLooking(false);
    action();
  };

  if (failed.length) {
    return (
      <View className="px-4">
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message={t('myStall.unsent.failed', { count: failed.length })}
          end={<Button small variant="text" title={t('myStall.unsent.why')} onPress={() => setLooking(true)} />}
        />
        <Sheet
          flush
          visible={looking}
          title={t('myStall.unsent.failed', { count: failed.length })}
          onClose={() => setLooking(false)}
          footer={
            <>
              <Button title={t('common.retry')} onPress={closeAfter(retry)} />
              <Button variant="dangerText" title={t('common.discard')} onPress={closeAfter(discard)} />
            </>
          }
        >
          {failed.map(({ id, payload, error }) => (
            <Row key={id} title={subjectOf(payload, t)} subtitle={errorText(error)} />
          ))}
        </Sheet>
      </View>
    );
  }
  if (online && list) {
    return (
      <View className="px-4">
        <Progress
          label={t('myStall.unsent.sending', { done: list.before, total: list.total })}
          part={list.before / list.total}
        />
      </View>
    );
  }
  if (online && isLive) return null;
  const message = t(isLive ? 'myStall.unsent.kept' : 'myStall.unsent.notLive');
  return <Notice icon="cloud-upload-outline" message={message} className="mx-4 rounded-card" />;
};

export default Unsent;
