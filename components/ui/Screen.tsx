import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { navigateBack } from '@/lib/ui/navigateBack';
import { useBottomInset } from '@/lib/ui/useBottomInset';
import { layout } from '@/styles/layout';
import { colors } from '@/styles/tokens';

import { AppBar, type AppBarProps } from './AppBar';
import { Footer } from './Footer';

export interface ScreenProps extends AppBarProps {
  children: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
}

/** A screen that was pushed onto another: an app bar with a back button, the content and an optional footer. */
export function Screen({ children, footer, onBack = navigateBack, ...appBar }: ScreenProps): ReactElement {
  const bottomInsetDp = useBottomInset();

  return (
    <View style={styles.screen}>
      <AppBar {...appBar} onBack={onBack} />
      <View style={layout.fill}>{children}</View>
      {Boolean(footer) && <Footer>{footer}</Footer>}
      <View style={{ height: bottomInsetDp, backgroundColor: footer ? colors.surface : colors.background }} />
    </View>
  );
}

export function ScrollContent({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView ref={ref} tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={layout.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
