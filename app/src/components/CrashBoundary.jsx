import { Component } from 'react';
import { View } from 'react-native';
import { reportCrash } from '../helpers/crashes';
import { t } from '../helpers/i18n';
import Button from './Button';
import EmptyState from './EmptyState';

/** Reports a crash and offers another try, so that one broken screen does not take the app with it. */
export default class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error) {
    reportCrash(error);
  }

  render() {
    const { children, onBack } = this.props;
    if (!this.state.crashed) return children;
    const retry = { title: t('common.retry'), onPress: () => this.setState({ crashed: false }) };
    return (
      <View className="flex-1 bg-surface">
        <EmptyState icon="bandage-outline" message={t('common.crashed')} action={retry}>
          {onBack && <Button title={t('common.back')} variant="text" onPress={onBack} />}
        </EmptyState>
      </View>
    );
  }
}
