import { useSelector } from 'react-redux';
import { dismissToast, selectToast } from '../store/slices/toastSlice';
import useBoundActions from './useBoundActions';

const ACTIONS = { dismissToast };

export default function useToast() {
  return { toast: useSelector(selectToast), ...useBoundActions(ACTIONS) };
}
