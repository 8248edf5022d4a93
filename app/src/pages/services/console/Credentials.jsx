import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SERVICE_LIMITS } from '../../../../../domain/limits/services.js';
import Awaited from '../../../components/Awaited';
import Button from '../../../components/Button';
import { choosePhotos } from '../../../components/choose-photos';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import Picture from '../../../components/Picture';
import Refusal from '../../../components/Refusal';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { useLeaveGuard } from '../../../components/use-leave-guard';
import { useOwnProvider, useSendCredentials } from '../../../controllers/services';
import { pickPdf } from '../../../helpers/documents';
import { toastError } from '../../../helpers/toast';

const SETTLED_ICONS = { pending: 'hourglass-outline', verified: 'shield-checkmark-outline' };

const Credentials = () => {
  const { t } = useTranslation();
  const query = useOwnProvider();
  const send = useSendCredentials();
  const [files, setFiles] = useState([]);
  useLeaveGuard(files.length > 0);
  const room = SERVICE_LIMITS.credentials - files.length;
  const title = t('credentials.title');

  const add = async () => {
    const pdf = {
      icon: 'document-outline',
      label: t('credentials.choosePdf'),
      onPress: () => pickPdf().catch(toastError),
    };
    const chosen = await choosePhotos({ limit: room, moreItems: [pdf] });
    setFiles((before) => [...before, ...chosen].slice(0, SERVICE_LIMITS.credentials));
  };
  const submit = () =>
    send.mutateAsync(files).then(
      () => setFiles([]),
      () => {},
    );
  const footer = (
    <>
      <Refusal error={send.error} />
      <Button title={t('credentials.send')} disabled={!files.length} loading={send.isPending} onPress={submit} />
    </>
  );

  return (
    <Awaited title={title} query={query}>
      {({ verification, rejectionReason }) =>
        SETTLED_ICONS[verification] ? (
          <Screen title={title}>
            <EmptyState
              icon={SETTLED_ICONS[verification]}
              title={t(`credentials.${verification}.title`)}
              message={t(`credentials.${verification}.next`)}
            />
          </Screen>
        ) : (
          <Screen scroll title={title} footer={footer}>
            {verification === 'rejected' && (
              <Notice
                tone="warning"
                message={
                  rejectionReason
                    ? t('credentials.reason', { reason: rejectionReason })
                    : t('credentials.rejected.title')
                }
              />
            )}
            <Text>{t('credentials.intro')}</Text>
            <Notice icon="lock-closed-outline" message={t('credentials.private')} />
            {files.map((file, index) => (
              <Row
                key={file.uri}
                start={
                  <Picture
                    url={file.name ? null : file.uri}
                    icon="document-outline"
                    className="h-14 w-14 rounded-field"
                  />
                }
                title={file.name ?? t('credentials.photo', { number: index + 1 })}
                end={
                  <IconButton
                    icon="close"
                    label={t('common.remove')}
                    onPress={() => setFiles(files.filter((each) => each !== file))}
                  />
                }
                className="-mx-4 -my-2"
              />
            ))}
            {room > 0 && <Button variant="tint" icon="add" title={t('credentials.add')} onPress={add} />}
          </Screen>
        )
      }
    </Awaited>
  );
};

export default Credentials;
