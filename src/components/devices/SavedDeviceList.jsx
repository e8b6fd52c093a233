import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme/dimensions';
import useContentStyle from '../../hooks/useContentStyle';
import { getDeviceLabel } from '../../utils/deviceLabel';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import EditDeviceSheet from './EditDeviceSheet';
import SavedDeviceCard from './SavedDeviceCard';

/** The saved `devices`, with `children` below them in the same scroll view. `ref` is the FlashList's. */
export default function SavedDeviceList({
  ref,
  devices,
  onOpen,
  onUpdate,
  onDelete,
  children,
}) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const [editSheetProps, setEditSheetProps] = useState(null);

  function renderDevice({ item: device }) {
    const label = getDeviceLabel(device, devices);
    return (
      <SavedDeviceCard
        device={device}
        label={label}
        onOpen={() => onOpen(device)}
        onEdit={initialStep =>
          setEditSheetProps({ device, label, initialStep })
        }
        onAutoConnectChange={autoConnect =>
          onUpdate(device.id, { autoConnect })
        }
      />
    );
  }

  return (
    <>
      <FlashList
        ref={ref}
        data={devices}
        keyExtractor={device => device.id}
        renderItem={renderDevice}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListEmptyComponent={
          <RowGroup style={styles.emptyCard}>
            <ListRow
              icon="battery-plus-outline"
              label={t('devices.empty.title')}
              description={t('devices.empty.listMessage')}
            />
          </RowGroup>
        }
        ListFooterComponent={<View style={styles.footer}>{children}</View>}
      />
      {editSheetProps && (
        <EditDeviceSheet
          {...editSheetProps}
          onDelete={onDelete}
          onClose={() => setEditSheetProps(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptyCard: { marginBottom: SPACING.md },
  footer: { gap: SPACING.md },
});
