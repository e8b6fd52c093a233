import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import useActiveDeviceId from '../../hooks/useActiveDeviceId';
import useActiveDeviceLabel from '../../hooks/useActiveDeviceLabel';
import HistoryView from './HistoryView';

const CLEARED_PARAMS = {
  metric: undefined,
  fromTs: undefined,
  toTs: undefined,
};

/** The active device's history. The route can ask for a `metric`, and for the range from `fromTs` to `toTs`. */
export default function HistoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const deviceId = useActiveDeviceId();
  const deviceLabel = useActiveDeviceLabel();
  const viewRef = useRef(null);
  const { metric, fromTs, toTs } = route.params ?? CLEARED_PARAMS;

  useEffect(() => {
    const hasRange = fromTs !== undefined;
    if (metric === undefined && !hasRange) {
      return;
    }
    viewRef.current?.applySelection({
      ...(metric && { metric, cellIndex: null }),
      ...(hasRange && {
        rangeKey: 'custom',
        customRange: { fromTs, toTs },
      }),
    });
    // Once cleared, the same values apply again when they arrive a second time.
    navigation.setParams(CLEARED_PARAMS);
  }, [fromTs, metric, navigation, toTs]);

  return (
    deviceId && (
      <HistoryView
        key={deviceId}
        ref={viewRef}
        deviceId={deviceId}
        title={t('common.tabs.History')}
        subtitle={deviceLabel}
        onOpenLogger={() => navigation.navigate('Logger')}
      />
    )
  );
}
