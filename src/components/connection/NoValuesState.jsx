import { useTranslation } from 'react-i18next';
import useConnection from '../../hooks/useConnection';
import SkeletonBlocks from '../common/SkeletonBlocks';
import StateMessage from '../common/StateMessage';

/** A skeleton during the first attempt to connect, and afterwards a message with Connect. */
export default function NoValuesState({ deviceId, skeletonHeights }) {
  const { t } = useTranslation();
  const { status, connectDevice } = useConnection(deviceId);
  if (status.state === 'connecting') {
    return <SkeletonBlocks heights={skeletonHeights} />;
  }
  return (
    <StateMessage
      icon="battery-unknown-bluetooth"
      title={t('connection.noValues.title')}
      message={t('connection.noValues.message')}
      action={{
        label: t('connection.actions.connect'),
        onPress: () => connectDevice(deviceId),
      }}
    />
  );
}
