import { computeBankTotals, isPackLive } from '../battery/bankTotals';
import { selectBankFindings } from '../store/slices/banksSlice';
import { selectLiveDevice } from '../store/slices/liveSlice';
import useFocusedSelector from './useFocusedSelector';

/** Returns the BankTotals and BankFindings of the selected bank, and its `packs` extended by their LiveDevice. */
export default function useBankValues(packs) {
  const liveState = useFocusedSelector(state => state.live);
  const findings = useFocusedSelector(selectBankFindings);
  const packStates = packs.map(pack => ({
    ...pack,
    ...selectLiveDevice({ live: liveState }, pack.id),
  }));
  const livePacks = packStates.filter(isPackLive);
  return {
    packStates,
    livePackCount: livePacks.length,
    totals: computeBankTotals(livePacks.map(({ snapshot }) => snapshot)),
    findings,
  };
}
