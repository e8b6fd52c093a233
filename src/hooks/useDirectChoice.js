import { useDispatch, useSelector } from 'react-redux';
import {
  selectIsDirectChosen,
  setDirectChoice,
} from '../store/slices/loggerSlice';

/** The user's choice to connect to a battery directly although a logger holds it. */
export default function useDirectChoice(batteryId) {
  const dispatch = useDispatch();
  return {
    isDirect: useSelector(state => selectIsDirectChosen(state, batteryId)),
    setIsDirect: isDirect => dispatch(setDirectChoice(batteryId, isDirect)),
  };
}
