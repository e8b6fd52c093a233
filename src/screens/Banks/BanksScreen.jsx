import { useTranslation } from 'react-i18next';
import BankCard from '../../components/banks/BankCard';
import BankOverview from '../../components/banks/BankOverview';
import NoBanksState from '../../components/banks/NoBanksState';
import ActionButton from '../../components/common/ActionButton';
import IconAction from '../../components/common/IconAction';
import NoticeBanner from '../../components/common/NoticeBanner';
import TitledSection from '../../components/common/TitledSection';
import ColumnGrid from '../../components/layout/ColumnGrid';
import ScreenLayout from '../../components/layout/ScreenLayout';
import { MIN_BANK_PACK_COUNT } from '../../config/banks';
import useBanks from '../../hooks/useBanks';
import useDevices from '../../hooks/useDevices';

export default function BanksScreen({ navigation }) {
  const { t } = useTranslation();
  const { selectDevice } = useDevices();
  const {
    banks,
    selectedBank,
    savedPacks,
    getPacks,
    connectBank,
    disconnectBank,
  } = useBanks();
  const otherBanks = banks.filter(bank => bank !== selectedBank);
  const openEditor = bankId => navigation.navigate('BankEditor', { bankId });

  function openDashboard(deviceId) {
    selectDevice(deviceId);
    navigation.popTo('Tabs', { screen: 'Dashboard' });
  }

  return (
    <ScreenLayout
      // A new key scrolls back to the top, where the selected bank appears.
      key={selectedBank?.id}
      title={t('banks.title')}
      onBack={navigation.goBack}
      actions={
        banks.length > 0 && (
          <IconAction
            icon="plus"
            label={t('banks.create')}
            onPress={() => openEditor()}
          />
        )
      }
    >
      {banks.length === 0 && (
        <NoBanksState
          canCreate={savedPacks.length >= MIN_BANK_PACK_COUNT}
          onCreate={() => openEditor()}
          onAddPack={() => navigation.navigate('Devices')}
        />
      )}
      {selectedBank && (
        <>
          <BankOverview
            name={selectedBank.name}
            packs={getPacks(selectedBank)}
            onEdit={() => openEditor(selectedBank.id)}
            onRetry={() => connectBank(selectedBank.id)}
            onOpenPack={openDashboard}
          />
          <ActionButton
            variant="tonal"
            icon="bluetooth-off"
            label={t('banks.disconnect')}
            onPress={() => disconnectBank()}
          />
        </>
      )}
      {otherBanks.length > 0 && (
        <TitledSection
          title={
            selectedBank ? t('banks.list.otherTitle') : t('banks.list.title')
          }
        >
          <ColumnGrid minColumnWidth={300}>
            {otherBanks.map(bank => (
              <BankCard
                key={bank.id}
                name={bank.name}
                packs={getPacks(bank)}
                onConnect={() => connectBank(bank.id)}
                onEdit={() => openEditor(bank.id)}
              />
            ))}
          </ColumnGrid>
        </TitledSection>
      )}
      {banks.length > 0 && !selectedBank && (
        <NoticeBanner message={t('banks.list.hint')} />
      )}
    </ScreenLayout>
  );
}
