import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import AboutYou from '../pages/onboarding/AboutYou';
import EnterCode from '../pages/onboarding/EnterCode';
import SignIn from '../pages/onboarding/SignIn';
import { useSession } from '../repository/session';
import { STACK_OPTIONS, useNavigationLook } from './use-navigation-look';

const Stack = createStackNavigator();

const Onboarding = () => {
  const needsName = useSession(({ status }) => status === 'signedIn');
  return (
    <NavigationContainer {...useNavigationLook()}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {needsName ? (
          <Stack.Screen name="AboutYou" component={AboutYou} />
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignIn} />
            <Stack.Screen name="EnterCode" component={EnterCode} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Onboarding;
