import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import useFormatter from '../../hooks/useFormatter';
import usePlatform from '../../hooks/usePlatform';
import { floorTs } from '../../utils/timeRange';
import { MINUTE_MS } from '../../utils/timing';
import ListRow from '../common/ListRow';
import NoticeBanner from '../common/NoticeBanner';
import RowGroup from '../common/RowGroup';

const FIELD_NAMES = ['fromTs', 'toTs'];

/** Edits the ends of `range`. A start that is not before the end stays in its field with a message, and is not applied. */
export default function CustomRangeFields({ range, onChange }) {
  const { t } = useTranslation();
  const { dark: isDark } = useTheme();
  const { clock, DateTimePicker } = usePlatform();
  const { formatDayAndTime, locale } = useFormatter();
  const [openFieldName, setOpenFieldName] = useState(null);
  const [invalidRange, setInvalidRange] = useState(null);
  const shownRange = invalidRange ?? range;
  const nowTs = clock.now();

  function confirmTime(ts) {
    const newRange = { ...shownRange, [openFieldName]: floorTs(ts, MINUTE_MS) };
    const isValid = newRange.fromTs < newRange.toTs;
    setOpenFieldName(null);
    setInvalidRange(isValid ? null : newRange);
    if (isValid) {
      onChange(newRange);
    }
  }

  return (
    <>
      <RowGroup>
        {FIELD_NAMES.map(name => (
          <ListRow
            key={name}
            label={t(`history.customRange.${name}`)}
            value={formatDayAndTime(shownRange[name], nowTs)}
            onPress={() => setOpenFieldName(name)}
          />
        ))}
      </RowGroup>
      {invalidRange && (
        <NoticeBanner tone="error" message={t('history.customRange.invalid')} />
      )}
      {openFieldName && (
        <DateTimePicker
          value={Math.min(shownRange[openFieldName], nowTs)}
          maximumValue={nowTs}
          locale={locale}
          isDark={isDark}
          labels={{ confirm: t('common.done'), cancel: t('common.cancel') }}
          onConfirm={confirmTime}
          onDismiss={() => setOpenFieldName(null)}
        />
      )}
    </>
  );
}
