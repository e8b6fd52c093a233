import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

/** Returns stable functions that dispatch each of `actionCreators`, which must be a module constant. */
export default function useBoundActions(actionCreators) {
  const dispatch = useDispatch();
  return useMemo(
    () => bindActionCreators(actionCreators, dispatch),
    [actionCreators, dispatch],
  );
}
