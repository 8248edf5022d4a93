import './global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import GestureRoot from './src/components/GestureRoot';
import Themed from './src/components/Themed';
import { setUpBackground } from './src/controllers/background';
import { queryClient } from './src/controllers/queries';
import { startRuntime } from './src/controllers/runtime';
import Root from './src/navigation/Root';

setUpBackground();
startRuntime();

const App = () => (
  <GestureRoot>
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <Themed>
          <Root />
        </Themed>
      </QueryClientProvider>
    </SafeAreaProvider>
  </GestureRoot>
);

export default App;
