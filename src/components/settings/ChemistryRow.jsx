import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import ChemistrySheet from './ChemistrySheet';

/** Shows a device's chemistry and lets the user change it. `deviceSettings` is the result of `useDeviceSettings`. */
export default function ChemistryRow({ deviceSettings }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { chemistry } = deviceSettings.device;

  return (
    <>
      <RowGroup>
        <ListRow
          label={t('settings.chemistry.label', {
            name: deviceSettings.deviceLabel,
          })}
          value={
            chemistry
              ? t(`settings.chemistry.names.${chemistry}`)
              : t('settings.chemistry.unconfirmed')
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <ChemistrySheet
          deviceSettings={deviceSettings}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
