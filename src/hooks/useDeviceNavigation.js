import { useNavigation, useRoute } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { DEMO_DEVICE_ID } from '../config/devices';
import { connectDevice } from '../store/slices/liveSlice';
import { stopScan } from '../store/slices/scanSlice';
import useDevices from './useDevices';

/** The ways out of the Devices screen. As route `Welcome`, the navigator replaces it once a battery is active. */
export default function useDeviceNavigation() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isPushed = useRoute().name === 'Devices';
  const { selectDevice, setDemoMode } = useDevices();

  function openDashboard() {
    if (isPushed) {
      navigation.popTo('Tabs', { screen: 'Dashboard' });
    }
  }

  function openBattery(deviceId) {
    selectDevice(deviceId);
    // Selecting the active device changes nothing, but the user expects a disconnected one to connect.
    dispatch(connectDevice(deviceId));
    openDashboard();
  }

  return {
    isPushed,
    goBack: navigation.goBack,
    openDashboard,

    openDevice({ id, kind }) {
      dispatch(stopScan());
      if (kind === 'logger') {
        // The Logger screen also leads here, and `pop` returns to it instead of stacking a second one.
        navigation.navigate('Logger', { deviceId: id }, { pop: true });
      } else {
        openBattery(id);
      }
    },

    async openDemo() {
      if (await setDemoMode(true)) {
        openBattery(DEMO_DEVICE_ID);
      }
    },

    openKeptHistory: ({ id }) =>
      navigation.navigate('KeptHistory', { deviceId: id }),
  };
}
