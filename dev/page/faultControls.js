const COLD_ALARM = {
  alarms: ['chargeUndertemperature'],
  tempsC: [0.8, -1.5],
  chargeFet: false,
  currentA: 0,
};

const TOGGLES = {
  'Out of range': ({ faults }, isOn) => faults.setInRange(!isOn),
  'Corrupt frames': ({ faults }, isOn) =>
    faults.corruptFrames(isOn ? Infinity : 0),
  Alarm: ({ faults }, isOn) => faults.overrideReading(isOn ? COLD_ALARM : null),
  'Bluetooth off': ({ faults }, isOn) => faults.setBluetoothOn(!isOn),
  'Location services off': ({ faults }, isOn) => faults.setLocationOn(!isOn),
  'Permission denied': ({ faults }, isOn) =>
    faults.setPermission(isOn ? 'denied' : 'granted'),
  'Logger card removed': ({ logger }, isOn) => logger.setCardInserted(!isOn),
  'Logger cable unplugged': ({ logger }, isOn) => logger.setCablePlugged(!isOn),
};

const BUTTONS = {
  'Drop the link': ({ faults }) => faults.dropLink(),
  'Stall the stream': ({ faults }) => faults.stall('untilReconnect'),
  'Refuse the next write': ({ faults }) =>
    faults.failWrites({ kind: 'refused' }),
  'Press the logger’s button': ({ logger }) => logger.pressButton(),
};

function getControls() {
  const { environment, logger } =
    document.querySelector('iframe').contentWindow.preview;
  return { faults: environment.faults, logger };
}

const panel = document.querySelector('aside');

for (const [text, setFault] of Object.entries(TOGGLES)) {
  const checkbox = document.createElement('input');
  checkbox.type = 'checkbox';
  checkbox.onchange = () => setFault(getControls(), checkbox.checked);
  panel.appendChild(document.createElement('label')).append(checkbox, text);
}

for (const [text, injectFault] of Object.entries(BUTTONS)) {
  const button = panel.appendChild(document.createElement('button'));
  button.textContent = text;
  button.onclick = () => injectFault(getControls());
}
