/* global print */
import './installGlobals';
import * as batteryScenarios from './batteryScenarios';
import * as formattingScenarios from './formattingScenarios';
import * as historyScenarios from './historyScenarios';
import * as loggerScenarios from './loggerScenarios';
import * as protocolScenarios from './protocolScenarios';

// Prints one JSON object with the result of each scenario, for scripts/testHermes.js.

/** JSON would turn all of these into null or omit them. */
function preserveValue(key, value) {
  const isNonFinite = typeof value === 'number' && !Number.isFinite(value);
  return isNonFinite || value === undefined ? String(value) : value;
}

const scenarios = {
  ...protocolScenarios,
  ...loggerScenarios,
  ...batteryScenarios,
  ...historyScenarios,
  ...formattingScenarios,
};
const results = Object.fromEntries(
  Object.entries(scenarios).map(([name, runScenario]) => [name, runScenario()]),
);
const printLine = typeof print === 'function' ? print : console.log;
printLine(JSON.stringify(results, preserveValue));
