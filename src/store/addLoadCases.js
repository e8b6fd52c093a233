/** Removes a request and those before it from the pending ones. Returns false if it is no longer pending. */
function settleRequest(requests, { arg, requestId }) {
  const pendingIds = requests[arg.deviceId]?.pendingIds ?? [];
  return pendingIds.splice(0, pendingIds.indexOf(requestId) + 1).length > 0;
}

/**
 * Stores the outcome of `thunk` in `state[stateKey][deviceId]`. Keeps the last result during a reload,
 * and ignores a response that arrives after a newer one. A newer request alone does not cancel a
 * response, because requests can follow each other faster than the database answers while a logger syncs.
 */
export function addLoadCases(builder, thunk, stateKey) {
  builder
    .addCase(
      thunk.pending,
      ({ [stateKey]: requests }, { meta: { arg, requestId } }) => {
        requests[arg.deviceId] ??= { pendingIds: [] };
        requests[arg.deviceId].pendingIds.push(requestId);
        requests[arg.deviceId].hasFailed = false;
      },
    )
    .addCase(thunk.fulfilled, ({ [stateKey]: requests }, { meta, payload }) => {
      if (settleRequest(requests, meta)) {
        requests[meta.arg.deviceId].result = payload;
        requests[meta.arg.deviceId].hasFailed = false;
      }
    })
    .addCase(thunk.rejected, ({ [stateKey]: requests }, { meta }) => {
      if (settleRequest(requests, meta)) {
        requests[meta.arg.deviceId].result = null;
        requests[meta.arg.deviceId].hasFailed = true;
      }
    });
}
