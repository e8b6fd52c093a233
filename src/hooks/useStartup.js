import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import {
  selectStartup,
  startServices,
  stopServices,
} from '../store/slices/startupSlice';
import useBoundActions from './useBoundActions';

const ACTIONS = { startServices, stopServices };

/** Runs the services while the calling component is mounted. */
export default function useStartup() {
  const actions = useBoundActions(ACTIONS);

  useEffect(() => {
    actions.startServices();
    return () => actions.stopServices();
  }, [actions]);

  return {
    ...useSelector(selectStartup),
    retryStartup: () => actions.startServices(),
  };
}
