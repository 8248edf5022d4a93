import { useTranslation } from 'react-i18next';
import Text from '../../components/Text';
import { formatBytes } from '../../helpers/format';
import { useCall } from '../../repository/call';
import { CALL_COLORS } from './look';
import { useCallStatus } from './use-call-status';

const STEADY_DIGITS = { fontVariant: ['tabular-nums'] };

/** How the call stands, and what it has cost. */
const CallStatus = ({ call, variant }) => {
  const { t } = useTranslation();
  const status = useCallStatus(call);
  const bytes = useCall((stage) => stage.bytes);
  return (
    <>
      <Text
        variant={variant}
        color="white"
        aria-live={call.phase === 'active' ? 'off' : 'polite'}
        className="text-center"
        style={STEADY_DIGITS}
      >
        {status}
      </Text>
      {bytes > 0 && (
        <Text variant="meta" color={CALL_COLORS.soft} style={STEADY_DIGITS}>
          {t('calls.dataUsed', { size: formatBytes(bytes) })}
        </Text>
      )}
    </>
  );
};

export default CallStatus;
