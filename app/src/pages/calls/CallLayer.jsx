import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { dismissCall, minimizeCall } from '../../controllers/calls/actions';
import { SchemeContext } from '../../helpers/theme';
import { useCall } from '../../repository/call';
import CallBar from './CallBar';
import CallScreen from './CallScreen';
import CallWindow from './CallWindow';
import IncomingCall from './IncomingCall';
import { CALL_COLORS } from './look';

const FILL = { flex: 1, outlineWidth: 0, outlineStyle: 'solid' };

const CallLayer = () => {
  const call = useCall((stage) => stage.call);
  const isMinimized = useCall((stage) => stage.isMinimized);
  useEffect(() => void (isMinimized || Keyboard.dismiss()), [isMinimized]);

  if (!call) return null;
  if (isMinimized) return <CallBar call={call} />;
  return (
    <CallWindow onRequestClose={call.phase === 'ended' ? dismissCall : minimizeCall}>
      <StatusBar style="light" />
      <SchemeContext.Provider value="dark">
        {/* It takes the focus, or else someone who is typing would decline with their next space. */}
        <LinearGradient tabIndex={-1} colors={CALL_COLORS.ground} style={FILL}>
          {call.phase === 'incoming' ? <IncomingCall call={call} /> : <CallScreen call={call} />}
        </LinearGradient>
      </SchemeContext.Provider>
    </CallWindow>
  );
};

export default CallLayer;
