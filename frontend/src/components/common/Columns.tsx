import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import { layout } from '../../styles/layout';

/** Fields or buttons side by side. In large text, each child gets its own row. */
export function Columns({ children }: { children: ReactNode }) {
  if (!useIsLargeText()) return <View style={layout.columns}>{children}</View>;
  return (
    <View style={layout.stack}>
      {Children.map(children, (child) => child && <View style={layout.columns}>{child}</View>)}
    </View>
  );
}
