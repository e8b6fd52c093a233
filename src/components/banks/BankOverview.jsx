import { useTranslation } from 'react-i18next';
import useBankValues from '../../hooks/useBankValues';
import useFormatter from '../../hooks/useFormatter';
import TitledSection from '../common/TitledSection';
import ColumnGrid from '../layout/ColumnGrid';
import BankHero from './BankHero';
import BankNotices from './BankNotices';
import PackRow from './PackRow';

/** The live totals and packs of the selected bank. */
export default function BankOverview({
  name,
  packs,
  onEdit,
  onRetry,
  onOpenPack,
}) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatter();
  const { packStates, livePackCount, totals, findings } = useBankValues(packs);
  const remainingCharge =
    totals.capacityAh > 0 &&
    t('dashboard.remainingOfCapacity', {
      remaining: formatNumber(totals.remainingAh),
      capacity: formatQuantity('charge', totals.capacityAh, { decimals: 0 })
        .text,
    });
  return (
    <>
      <BankHero
        name={name}
        packCount={packs.length}
        livePackCount={livePackCount}
        totals={totals}
        onEdit={onEdit}
      />
      <BankNotices
        packStates={packStates}
        hasVoltageMismatch={findings.hasVoltageMismatch}
        onRetry={onRetry}
      />
      <TitledSection title={t('banks.packs.title')} note={remainingCharge}>
        <ColumnGrid minColumnWidth={300}>
          {packStates.map(pack => (
            <PackRow
              key={pack.id}
              pack={pack}
              isUnderloaded={findings.underloadedDeviceIds.includes(pack.id)}
              onPress={() => onOpenPack(pack.id)}
            />
          ))}
        </ColumnGrid>
      </TitledSection>
    </>
  );
}
