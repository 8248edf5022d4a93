import { useNavigation } from '@react-navigation/native';

/** Goes back, or to the tabs from a screen that has nothing beneath it. */
export const useGoBack = () => {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Home'));
};
