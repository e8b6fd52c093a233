import { Component } from 'react';
import { Translation } from 'react-i18next';
import FailureView from './FailureView';

/** Replaces children that fail to render with a recovery screen. The services keep running meanwhile. */
export default class RenderErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Translation>
        {t => (
          <FailureView
            icon="alert-circle-outline"
            title={t('startup.renderFailed.title')}
            message={t('startup.renderFailed.message')}
            action={{
              label: t('startup.renderFailed.action'),
              onPress: () => this.setState({ hasFailed: false }),
            }}
          />
        )}
      </Translation>
    );
  }
}
