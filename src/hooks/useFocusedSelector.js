import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

const ignoreChange = () => true;

/** `useSelector` that keeps its last value while the screen is hidden, so that frames do not render it. */
export default function useFocusedSelector(selector, isEqual = Object.is) {
  return useSelector(selector, useIsFocused() ? isEqual : ignoreChange);
}
