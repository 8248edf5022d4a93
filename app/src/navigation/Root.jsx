import { useEffect } from 'react';
import { View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import CrashBoundary from '../components/CrashBoundary';
import DialogHost from '../components/DialogHost';
import { lazy } from '../components/lazy';
import Toast from '../components/Toast';
import { useNeedsUpdate } from '../controllers/app-version';
import { useAppLanguage } from '../controllers/language';
import { isRightToLeft } from '../helpers/i18n';
import { watchIncomingLinks } from '../helpers/incoming-links';
import { COLUMN_WIDTH } from '../helpers/tokens';
import Splash from '../pages/onboarding/Splash';
import UpdateNeeded from '../pages/onboarding/UpdateNeeded';
import { useSession } from '../repository/session';
import Onboarding from './Onboarding';

// Not in the first download, which holds only what signing in needs.
const SignedIn = lazy(() => import('./SignedIn'));

const Root = () => {
  const status = useSession((session) => session.status);
  const userId = useSession(({ user }) => user?.name && user.id);
  const language = useAppLanguage();
  const needsUpdate = useNeedsUpdate();
  useEffect(watchIncomingLinks, []);
  useEffect(() => void (status === 'signedIn' && SignedIn.preload().catch(() => {})), [status]);

  if (status === 'loading' || !language) return <Splash />;
  const direction = isRightToLeft() ? 'rtl' : 'ltr';
  const app = status === 'signedIn' && userId ? <SignedIn key={userId} /> : <Onboarding />;
  return (
    <View className="flex-1 items-center bg-quiet" dir={direction} style={{ direction }}>
      <View className="w-full flex-1 overflow-hidden bg-surface" style={{ maxWidth: COLUMN_WIDTH }}>
        <CrashBoundary>{needsUpdate ? <UpdateNeeded /> : app}</CrashBoundary>
        <DialogHost />
        <FlashMessage position="top" MessageComponent={Toast} />
      </View>
    </View>
  );
};

export default Root;
