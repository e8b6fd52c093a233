import { useSelector } from 'react-redux';
import {
  selectPreferences,
  updatePreferences,
} from '../store/slices/preferencesSlice';
import useBoundActions from './useBoundActions';

const ACTIONS = { updatePreferences };

export default function usePreferences() {
  return {
    preferences: useSelector(selectPreferences),
    ...useBoundActions(ACTIONS),
  };
}
