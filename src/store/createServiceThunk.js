/** Creates a thunk creator that passes its parameters to `services[serviceName][methodName]` and returns the result. */
export function createServiceThunk(serviceName, methodName) {
  return (...parameters) =>
    (dispatch, getState, services) =>
      services[serviceName][methodName](...parameters);
}
