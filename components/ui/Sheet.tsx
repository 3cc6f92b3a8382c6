import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast } from '@/lib/ui/toast';
import { useBottomInset } from '@/lib/ui/useBottomInset';
import { layout } from '@/styles/layout';
import { colors, MAX_FIXED_AREA_FONT_SCALE, radius, spacing } from '@/styles/tokens';

import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { MaxFontScaleContext, Text } from './Text';
import { ToastHost } from './ToastHost';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
}

/** A bottom sheet that is open while mounted. The backdrop and Android's back button close it. */
export function Sheet({ title, onClose, children, footer, isScrollable = true }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInsetDp = useBottomInset();

  // A keyboard or a toast that the screen below left open would cover the sheet.
  useEffect(() => {
    Keyboard.dismiss();
    hideToast();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.backdrop, { paddingTop: insets.top + spacing.xl }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, !isScrollable && layout.fill, { paddingBottom: bottomInsetDp }]}>
          <View style={[layout.row, styles.header]}>
            <Text
              variant="heading"
              role="heading"
              maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
              style={layout.fill}
            >
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {/* A sheet that a footer opens would inherit the footer's limit. */}
          <MaxFontScaleContext value={undefined}>
            {isScrollable ? (
              <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            ) : (
              children
            )}
          </MaxFontScaleContext>
          {footer !== undefined && <Footer>{footer}</Footer>}
        </View>
        {/* A modal is a window of its own, which would hide the root's toast. */}
        <ToastHost />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingVertical: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
