import { Component } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../localization/useTranslation';
import { useTheme } from '../../styles';
import { ErrorState } from './States';

/** Keeps a fault in one screen from blanking the app. */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  retry = () => {
    this.props.onRetry?.();
    this.setState({ failed: false });
  };

  render() {
    return this.state.failed ? <Fault onRetry={this.retry} /> : this.props.children;
  }
}

function Fault({ onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, justifyContent: 'center', backgroundColor: colors.page }}>
      <ErrorState error={{ message: t('common.screenFailed') }} onRetry={onRetry} />
    </View>
  );
}
