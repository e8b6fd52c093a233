import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { identifyBms } from '../store/slices/scanSlice';

const PENDING_RESULT = { identity: null, errorCode: null };

/**
 * Reads the BmsIdentity of the device with `bleId`, and cancels on unmount.
 * `identity` and `errorCode` are both null while it connects, or if `bleId` is null.
 */
export default function useBmsIdentity(bleId) {
  const dispatch = useDispatch();
  const [result, setResult] = useState(PENDING_RESULT);
  const isPending = result === PENDING_RESULT;

  useEffect(() => {
    if (bleId === null || !isPending) {
      return undefined;
    }
    const controller = new AbortController();
    dispatch(identifyBms(bleId, { signal: controller.signal })).then(
      identity => setResult({ identity, errorCode: null }),
      error => {
        if (!controller.signal.aborted) {
          setResult({ identity: null, errorCode: error.code });
        }
      },
    );
    return () => controller.abort();
  }, [bleId, dispatch, isPending]);

  return { ...result, retryIdentification: () => setResult(PENDING_RESULT) };
}
