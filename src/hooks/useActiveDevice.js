import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectActiveDevice } from '../store/slices/devicesSlice';
import { localizeDevice } from '../utils/localizeDevice';

/** @returns {import('../types/device').Device|null} */
export default function useActiveDevice() {
  const { t } = useTranslation();
  const device = useSelector(selectActiveDevice);
  return useMemo(() => localizeDevice(device, t), [device, t]);
}
