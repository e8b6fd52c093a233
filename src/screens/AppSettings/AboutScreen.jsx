import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import AboutHeader from '../../components/appSettings/AboutHeader';
import ActionButton from '../../components/common/ActionButton';
import ListRow from '../../components/common/ListRow';
import ThemedText from '../../components/common/ThemedText';
import BottomSheet from '../../components/layout/BottomSheet';
import ScreenLayout from '../../components/layout/ScreenLayout';
import { components, termsByLicense } from '../../config/licenses.json';
import useContentStyle from '../../hooks/useContentStyle';

/** Lets a scoped package name wrap after its slash, at a zero-width space. */
const formatPackageName = name => name.replace('/', '/\u200B');

export default function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const [openComponent, setOpenComponent] = useState(null);
  const closeSheet = () => setOpenComponent(null);
  return (
    <ScreenLayout
      isScrollable={false}
      title={t('appSettings.about.title')}
      onBack={navigation.goBack}
    >
      <FlashList
        data={components}
        keyExtractor={({ name }) => name}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={AboutHeader}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ListRow
            label={formatPackageName(item.name)}
            description={item.license}
            onPress={() => setOpenComponent(item)}
          />
        )}
      />
      {openComponent && (
        <BottomSheet
          title={formatPackageName(openComponent.name)}
          message={openComponent.copyright}
          onDismiss={closeSheet}
          footer={
            <ActionButton
              variant="tonal"
              label={t('common.done')}
              onPress={closeSheet}
            />
          }
        >
          <ThemedText variant="caption">
            {termsByLicense[openComponent.license]}
          </ThemedText>
        </BottomSheet>
      )}
    </ScreenLayout>
  );
}
