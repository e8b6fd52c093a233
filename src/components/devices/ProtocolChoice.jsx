import { useTranslation } from 'react-i18next';
import { PROTOCOLS } from '../../protocol/jk/protocols';
import NoticeBanner from '../common/NoticeBanner';
import SegmentedChoice from '../common/SegmentedChoice';
import TitledSection from '../common/TitledSection';

const OPTIONS = PROTOCOLS.map(protocol => ({
  value: protocol,
  label: protocol,
}));

/** Confirms the protocol, and explains a choice that contradicts the frames. */
export default function ProtocolChoice({
  detectedProtocol,
  selectedProtocol,
  onChange,
}) {
  const { t } = useTranslation();
  const values = { detected: detectedProtocol, selected: selectedProtocol };
  return (
    <TitledSection
      title={t('devices.add.protocol')}
      note={t('devices.add.detected', { protocol: detectedProtocol })}
    >
      <SegmentedChoice
        label={t('devices.add.protocol')}
        options={OPTIONS}
        value={selectedProtocol}
        onChange={onChange}
      />
      {selectedProtocol !== detectedProtocol && (
        <NoticeBanner
          tone="error"
          title={t('devices.add.mismatch.title', values)}
          message={t('devices.add.mismatch.message', values)}
          action={{
            label: t('devices.add.mismatch.action', values),
            onPress: () => onChange(detectedProtocol),
          }}
        />
      )}
    </TitledSection>
  );
}
