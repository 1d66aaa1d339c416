import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AuthLayout } from '../../components/auth/AuthLayout';
import { Logo } from '../../components/auth/Logo';
import { Button } from '../../components/common/Button';
import type { ApiError } from '../../services/apiError';
import { usePalette } from '../../styles/theme';

/** The width of the mark on the splash screen, which this screen continues. */
const SPLASH_MARK_SIZE = 220;

interface LoadingScreenProps {
  error?: ApiError;
  /** Additional actions for the error state. */
  children?: ReactNode;
  onRetry(): void;
}

export function LoadingScreen({ error, children, onRetry }: LoadingScreenProps) {
  const { t } = useTranslation();
  const backgroundColor = usePalette().appBar;
  if (error) {
    return (
      <AuthLayout title={t('common.loadFailed')} message={error.message}>
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        {children}
      </AuthLayout>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.splash, { backgroundColor }]}
    >
      <Logo size={SPLASH_MARK_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
