import { useTranslation } from 'react-i18next';
import useLiveValue from '../../hooks/useLiveValue';
import StatusPill from '../common/StatusPill';

const DOT_COLORS = {
  connected: { onPage: 'success', onHero: 'gauge' },
  connecting: { onPage: 'warning', onHero: 'gaugeWarning' },
  reconnecting: { onPage: 'warning', onHero: 'gaugeWarning' },
  demo: { onPage: 'chartSeries', onHero: 'onHeroVariant' },
  idle: { onPage: 'outline', onHero: 'heroStale' },
  offline: { onPage: 'error', onHero: 'gaugeCritical' },
};

export default function ConnectionChip({ device, isOnHero = false }) {
  const { t } = useTranslation();
  const connectionState = useLiveValue(device.id, ({ status }) => status.state);
  const state = device.kind === 'demo' ? 'demo' : connectionState;
  const colorProps = isOnHero
    ? {
        dotColor: DOT_COLORS[state].onHero,
        color: 'onHero',
        fillColor: 'heroCard',
      }
    : { dotColor: DOT_COLORS[state].onPage };
  return <StatusPill label={t(`connection.states.${state}`)} {...colorProps} />;
}
