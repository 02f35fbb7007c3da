import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenHideAds(): () => void {
  const navigation = useNavigation();
  return useCallback(() => navigation.navigate('HideAds'), [navigation]);
}
