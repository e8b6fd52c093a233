import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import ActionButton from '../../components/common/ActionButton';
import SegmentedChoice from '../../components/common/SegmentedChoice';
import TitledSection from '../../components/common/TitledSection';
import IndicatorPicker from '../../components/dashboardEditor/IndicatorPicker';
import TileRow from '../../components/dashboardEditor/TileRow';
import ScreenLayout from '../../components/layout/ScreenLayout';
import { SPACING } from '../../config/theme/dimensions';
import useActiveDevice from '../../hooks/useActiveDevice';
import useContentStyle from '../../hooks/useContentStyle';
import useDashboardEditor from '../../hooks/useDashboardEditor';
import useDevices from '../../hooks/useDevices';
import { getDeviceLabel } from '../../utils/deviceLabel';

const TILE_SIZES = ['small', 'large'];

export default function DashboardEditorScreen({ navigation }) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const scrollViewRef = useAnimatedRef();
  const device = useActiveDevice();
  const { devices } = useDevices();
  const {
    profile,
    tiles,
    changeProfile,
    reorderTiles,
    moveTile,
    setTileVisible,
  } = useDashboardEditor(device);
  const hasIndicator = tiles.some(({ key }) => key === 'socPct');
  return (
    <ScreenLayout
      isScrollable={false}
      title={t('dashboardEditor.title')}
      subtitle={getDeviceLabel(device, devices)}
      onBack={navigation.goBack}
      actions={
        <ActionButton
          variant="text"
          label={t('common.done')}
          onPress={navigation.goBack}
        />
      }
    >
      <Animated.ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[contentStyle, styles.content]}
      >
        {hasIndicator && (
          <TitledSection title={t('dashboardEditor.indicator')}>
            <IndicatorPicker
              device={device}
              value={profile.indicatorStyle}
              onChange={indicatorStyle => changeProfile({ indicatorStyle })}
            />
          </TitledSection>
        )}
        <TitledSection title={t('dashboardEditor.tileSize')}>
          <SegmentedChoice
            label={t('dashboardEditor.tileSize')}
            options={TILE_SIZES.map(value => ({
              value,
              label: t(`dashboardEditor.tileSizes.${value}`),
            }))}
            value={profile.tileSize}
            onChange={tileSize => changeProfile({ tileSize })}
          />
        </TitledSection>
        <TitledSection
          title={t('dashboardEditor.tiles')}
          note={t('dashboardEditor.dragHint')}
        >
          <Sortable.Grid
            customHandle
            data={tiles}
            rowGap={SPACING.xs}
            overDrag="vertical"
            activeItemScale={1.03}
            activeItemShadowOpacity={0}
            dragActivationDelay={0}
            scrollableRef={scrollViewRef}
            onDragEnd={({ data }) => reorderTiles(data.map(({ key }) => key))}
            renderItem={({ item, index }) => (
              <TileRow
                tile={item}
                index={index}
                rowCount={tiles.length}
                onSetVisible={setTileVisible}
                onMove={moveTile}
              />
            )}
          />
        </TitledSection>
      </Animated.ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
