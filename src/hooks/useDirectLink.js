import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { retainDirectLink } from '../store/slices/loggerSlice';

/** While `isNeeded`, a logger that holds the battery releases it and the phone connects directly. */
export default function useDirectLink(batteryId, isNeeded = true) {
  const dispatch = useDispatch();
  useEffect(
    () => (isNeeded ? dispatch(retainDirectLink(batteryId)) : undefined),
    [batteryId, dispatch, isNeeded],
  );
}
