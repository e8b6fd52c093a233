import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import IconAction from '../../components/common/IconAction';
import LoadFailureMessage from '../../components/common/LoadFailureMessage';
import SkeletonBlocks from '../../components/common/SkeletonBlocks';
import ChartCard from '../../components/history/ChartCard';
import EmptyHistory from '../../components/history/EmptyHistory';
import ExportProgress from '../../components/history/ExportProgress';
import HistoryFilters from '../../components/history/HistoryFilters';
import RangeSections from '../../components/history/RangeSections';
import SessionList from '../../components/history/SessionList';
import ScreenLayout from '../../components/layout/ScreenLayout';
import { SPACING } from '../../config/theme/dimensions';
import useHistoryData from '../../hooks/useHistoryData';
import useHistoryExport from '../../hooks/useHistoryExport';
import useHistorySelection from '../../hooks/useHistorySelection';
import { MINUTE_MS } from '../../utils/timing';
import { padRange } from '../../utils/zoomRange';

const SKELETON_HEIGHTS = [340, 180, 90];
const SESSION_MARGIN_RATIO = 0.05;
const NO_SESSIONS = [];

/**
 * The history of one device, saved or deleted. `ref.applySelection(changes)` changes the HistorySelection
 * from outside. `actions` precede the export button, and other props go to ScreenLayout.
 */
export default function HistoryView({
  ref,
  deviceId,
  actions,
  onOpenLogger,
  ...layoutProps
}) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const { selection, updateSelection, zoomRange, setZoomRange } =
    useHistorySelection();
  const { overview, detail, hasFailed, retry } = useHistoryData(
    deviceId,
    selection,
    zoomRange,
  );
  const { exportRatio, startExport, cancelExport } = useHistoryExport(
    deviceId,
    selection,
  );
  const listRef = useRef(null);
  const filtersHeightRef = useRef(0);
  const hasContent = !hasFailed && overview?.statistics.pointCount > 0;

  useImperativeHandle(ref, () => ({
    applySelection(changes) {
      // A source or a custom range from an earlier visit could hide what the caller asks for.
      updateSelection({
        source: 'all',
        rangeKey: selection.rangeKey === 'custom' ? 'day' : selection.rangeKey,
        ...changes,
      });
      setZoomRange(null);
      listRef.current.scrollToTop({ animated: false });
    },
  }));

  function zoomToSession({ startTs, endTs }) {
    setZoomRange(
      padRange(
        { fromTs: startTs, toTs: endTs },
        SESSION_MARGIN_RATIO,
        MINUTE_MS,
      ),
    );
    listRef.current.scrollToOffset({
      offset: filtersHeightRef.current + SPACING.sm,
      animated: !isMotionReduced,
    });
  }

  function renderContent() {
    if (overview === null && !hasFailed) {
      return <SkeletonBlocks heights={SKELETON_HEIGHTS} />;
    }
    if (hasFailed) {
      return (
        <LoadFailureMessage
          title={t('history.loadFailed.title')}
          onRetry={retry}
        />
      );
    }
    if (!hasContent) {
      return (
        <EmptyHistory
          overview={overview}
          source={selection.source}
          onChangeSelection={updateSelection}
          onOpenLogger={onOpenLogger}
        />
      );
    }
    return (
      <>
        <ChartCard
          overview={overview}
          detail={detail}
          zoomRange={zoomRange}
          onZoom={setZoomRange}
        />
        <RangeSections overview={overview} source={selection.source} />
      </>
    );
  }

  return (
    <ScreenLayout
      isScrollable={false}
      actions={
        <>
          {actions}
          <IconAction
            icon="tray-arrow-up"
            label={t('history.export.action')}
            disabled={exportRatio !== null}
            onPress={startExport}
          />
        </>
      }
      {...layoutProps}
    >
      {exportRatio !== null && (
        <ExportProgress ratio={exportRatio} onCancel={cancelExport} />
      )}
      <SessionList
        ref={listRef}
        sessions={hasContent ? overview.sessions : NO_SESSIONS}
        onPressSession={zoomToSession}
      >
        <View style={styles.sections}>
          <HistoryFilters
            selection={selection}
            availableSeries={overview?.availableSeries}
            visibleRange={zoomRange ?? overview?.range}
            onChange={updateSelection}
            onLayout={({ nativeEvent }) => {
              filtersHeightRef.current = nativeEvent.layout.height;
            }}
          />
          {renderContent()}
        </View>
      </SessionList>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ sections: { gap: SPACING.md } });
