import { useNavigation } from '@react-navigation/native';

/** Closes this screen. A second tap, while it slides away, does not close the one under it too. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
