import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's Back button calls `onBack` instead of the navigator while the screen has the focus, unless `onBack` is null. */
export default function useHardwareBack(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || onBack === null) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onBack]),
  );
}
