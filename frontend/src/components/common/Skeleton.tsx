import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { layout } from '../../styles/layout';

interface SkeletonProps {
  children: ReactNode;
  /** The default stacks the children like a screen's cards. */
  style?: StyleProp<ViewStyle>;
}

/** Groups placeholder shapes into one loading indicator for screen readers. */
export function Skeleton({ children, style = layout.stack }: SkeletonProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      {children}
    </View>
  );
}
