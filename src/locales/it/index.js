import advanced from './advanced.json';
import alarms from './alarms.json';
import appSettings from './appSettings.json';
import banks from './banks.json';
import cells from './cells.json';
import common from './common.json';
import connection from './connection.json';
import dashboard from './dashboard.json';
import dashboardEditor from './dashboardEditor.json';
import devices from './devices.json';
import diagnostics from './diagnostics.json';
import events from './events.json';
import health from './health.json';
import history from './history.json';
import logger from './logger.json';
import metrics from './metrics.json';
import more from './more.json';
import settings from './settings.json';
import startup from './startup.json';

export default {
  advanced,
  alarms,
  appSettings,
  banks,
  cells,
  common,
  connection,
  dashboard,
  dashboardEditor,
  devices,
  diagnostics,
  events,
  health,
  history,
  logger,
  metrics,
  more,
  settings,
  startup,
};
