/** Returns `device`, with the demo battery's name in the language of `t`. */
export function localizeDevice(device, t) {
  return device?.kind === 'demo'
    ? { ...device, name: t('devices.demo.name') }
    : device;
}
