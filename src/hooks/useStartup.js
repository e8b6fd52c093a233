import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import {
  dismissCorruptionNotice,
  selectStartup,
  startServices,
  stopServices,
  switchToNewDatabase,
} from '../store/slices/startupSlice';
import useBoundActions from './useBoundActions';

const ACTIONS = {
  dismissCorruptionNotice,
  startServices,
  stopServices,
  switchToNewDatabase,
};

/** Runs the services while the calling component is mounted. Calls `onRestart` once the database is replaced. */
export default function useStartup(onRestart) {
  const actions = useBoundActions(ACTIONS);

  useEffect(() => {
    actions.startServices();
    return () => actions.stopServices();
  }, [actions]);

  return {
    ...useSelector(selectStartup),
    retryStartup: () => actions.startServices(),
    dismissCorruptionNotice: () => actions.dismissCorruptionNotice(),
    async replaceDatabase() {
      if (await actions.switchToNewDatabase()) {
        onRestart();
      }
    },
  };
}
