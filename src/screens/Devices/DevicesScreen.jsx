import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import AddDeviceSheet from '../../components/devices/AddDeviceSheet';
import KeptHistorySection from '../../components/devices/KeptHistorySection';
import NearbySection from '../../components/devices/NearbySection';
import SavedDeviceList from '../../components/devices/SavedDeviceList';
import ScanButton from '../../components/devices/ScanButton';
import WelcomeView from '../../components/devices/WelcomeView';
import ScreenLayout from '../../components/layout/ScreenLayout';
import useDeviceNavigation from '../../hooks/useDeviceNavigation';
import useDevices from '../../hooks/useDevices';
import useHardwareBack from '../../hooks/useHardwareBack';
import useScan from '../../hooks/useScan';

export default function DevicesScreen() {
  const { t } = useTranslation();
  const { devices, keptDevices, updateDevice, deleteDevice, eraseKeptDevice } =
    useDevices();
  const { scan, isScanRunning, startScan, stopScan, resetScan } = useScan();
  const {
    isPushed,
    goBack,
    openDashboard,
    openDemo,
    openDevice,
    openKeptHistory,
  } = useDeviceNavigation();
  const [scanResultToAdd, setScanResultToAdd] = useState(null);
  const listRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  const savedDevices = devices.filter(({ kind }) => kind !== 'demo');
  const isFirstUse =
    !isPushed && devices.length === 0 && keptDevices.length === 0;
  const isFirstScan = isFirstUse && scan.status !== 'idle';
  useHardwareBack(isFirstScan ? resetScan : null);

  function startVisibleScan() {
    startScan();
    // The results appear below the last saved device.
    if (savedDevices.length > 1) {
      listRef.current.scrollToIndex({
        index: savedDevices.length - 1,
        animated: !isMotionReduced,
      });
    }
  }

  function selectScanResult(scanResult) {
    stopScan();
    const device = savedDevices.find(({ bleId }) => bleId === scanResult.bleId);
    if (device) {
      openDevice(device);
    } else {
      setScanResultToAdd(scanResult);
    }
  }

  function handleDeviceSaved(device) {
    if (device.kind === 'logger') {
      openDevice(device);
    } else {
      openDashboard();
    }
  }

  if (isFirstUse && !isFirstScan) {
    return <WelcomeView onScan={startScan} onDemo={openDemo} />;
  }
  return (
    <ScreenLayout
      title={t('devices.title')}
      onBack={isFirstScan ? resetScan : isPushed && goBack}
      isScrollable={false}
      footer={
        <ScanButton
          isRunning={isScanRunning}
          hasFinished={scan.status === 'finished'}
          onStart={startVisibleScan}
          onStop={stopScan}
        />
      }
    >
      <SavedDeviceList
        ref={listRef}
        devices={savedDevices}
        onOpen={openDevice}
        onUpdate={updateDevice}
        onDelete={deleteDevice}
      >
        <NearbySection
          scan={scan}
          knownDevices={[...savedDevices, ...keptDevices]}
          onSelect={selectScanResult}
        />
        <RowGroup>
          <ListRow
            icon="play-circle-outline"
            label={t('devices.demo.name')}
            description={t('devices.demo.description')}
            onPress={openDemo}
          />
        </RowGroup>
        {keptDevices.length > 0 && (
          <KeptHistorySection
            keptDevices={keptDevices}
            onOpen={openKeptHistory}
            onErase={eraseKeptDevice}
          />
        )}
      </SavedDeviceList>
      {scanResultToAdd && (
        <AddDeviceSheet
          scanResult={scanResultToAdd}
          onSaved={handleDeviceSaved}
          onClose={() => setScanResultToAdd(null)}
        />
      )}
    </ScreenLayout>
  );
}
