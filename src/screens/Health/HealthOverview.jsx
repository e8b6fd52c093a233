import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findUnsafeSettings } from '../../battery/chemistryLimits';
import {
  countFindings,
  listHealthChecks,
} from '../../battery/health/healthChecks';
import ThemedText from '../../components/common/ThemedText';
import CellFindings from '../../components/health/CellFindings';
import CellRanking from '../../components/health/CellRanking';
import CheckList from '../../components/health/CheckList';
import HealthSummary from '../../components/health/HealthSummary';
import MissingDataNotice from '../../components/health/MissingDataNotice';
import UnsafeSettingNotices from '../../components/health/UnsafeSettingNotices';
import WireFindings from '../../components/health/WireFindings';
import ChemistryRow from '../../components/settings/ChemistryRow';
import { SPACING } from '../../config/theme/dimensions';
import useWireAnalysis from '../../hooks/useWireAnalysis';

/** The content of Battery health. `deviceSettings` is the result of `useDeviceSettings`. */
export default function HealthOverview({
  report,
  deviceSettings,
  nowTs,
  onOpenSettings,
}) {
  const { t } = useTranslation();
  const { device, settings } = deviceSettings;
  const wires = useWireAnalysis(device.id);
  const isBalancer = device.protocol === 'JK04';
  // A chemistry that is suggested from the settings cannot show that they are wrong.
  const unsafeSettings =
    settings && device.chemistry
      ? findUnsafeSettings(settings.values, device.chemistry)
      : null;
  const evidence = { report, wires, unsafeSettings, isBalancer };
  const checks = listHealthChecks(evidence);
  const footnotes = [
    device.chemistry === null &&
      report.chemistry &&
      t('health.assumedChemistry', {
        chemistry: t(`settings.chemistry.names.${report.chemistry}`),
      }),
    t('health.disclaimer'),
  ];

  return (
    <>
      <HealthSummary
        report={report}
        checks={checks}
        findingCount={countFindings(evidence)}
        nowTs={nowTs}
      />
      {unsafeSettings && (
        <UnsafeSettingNotices
          unsafeSettings={unsafeSettings}
          protocol={settings.protocol}
          chemistry={device.chemistry}
          onOpenSettings={onOpenSettings}
        />
      )}
      {report.analysis && <CellFindings report={report} />}
      {wires && <WireFindings wires={wires} />}
      {report.analysis ? (
        <CellRanking report={report} isBalancer={isBalancer} />
      ) : (
        <MissingDataNotice report={report} />
      )}
      <CheckList checks={checks} />
      {device.kind !== 'demo' && (
        <ChemistryRow deviceSettings={deviceSettings} />
      )}
      {report.analysis && (
        <ThemedText
          variant="caption"
          color="onSurfaceVariant"
          style={styles.footnote}
        >
          {footnotes.filter(Boolean).join(' ')}
        </ThemedText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.xs },
});
