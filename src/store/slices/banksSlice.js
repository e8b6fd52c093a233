import { createSlice } from '@reduxjs/toolkit';
import { NO_BANK_FINDINGS } from '../../battery/bankFindings';
import { createServiceThunk } from '../createServiceThunk';

const banksSlice = createSlice({
  name: 'banks',
  initialState: { items: [], selectedBankId: null, findings: NO_BANK_FINDINGS },
  reducers: {
    banksChanged(state, { payload: { banks, selectedBankId } }) {
      state.items = banks;
      state.selectedBankId = selectedBankId;
    },
    findingsChanged(state, { payload: findings }) {
      state.findings = findings;
    },
  },
});

export function subscribeToServices({ bankService }, dispatch) {
  const { banksChanged, findingsChanged } = banksSlice.actions;
  bankService.on('changed', () =>
    dispatch(
      banksChanged({
        banks: bankService.getBanks(),
        selectedBankId: bankService.getSelectedBankId(),
      }),
    ),
  );
  bankService.on('findingsChanged', () =>
    dispatch(findingsChanged(bankService.getFindings())),
  );
}

const createBankThunk = methodName =>
  createServiceThunk('bankService', methodName);

export const saveBank = createBankThunk('saveBank');
export const deleteBank = createBankThunk('deleteBank');
export const connectBank = createBankThunk('selectBank');
export const disconnectBank = createBankThunk('deselectBank');

export const selectBanks = state => state.banks.items;
export const selectBankFindings = state => state.banks.findings;

export const selectSelectedBank = state =>
  selectBanks(state).find(({ id }) => id === state.banks.selectedBankId) ??
  null;

export default banksSlice.reducer;
