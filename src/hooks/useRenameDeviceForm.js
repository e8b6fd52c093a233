import { useDispatch } from 'react-redux';
import { updateDevice } from '../store/slices/devicesSlice';
import useDeviceNameForm from './useDeviceNameForm';

export default function useRenameDeviceForm(device, onClose) {
  const dispatch = useDispatch();
  return useDeviceNameForm({
    defaultName: device.name,
    onSave: name => dispatch(updateDevice(device.id, { name })),
    onClose,
  });
}
