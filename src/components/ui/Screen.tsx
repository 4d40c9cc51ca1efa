import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastClearanceContext } from '../../context/feedback';
import { makeStyles, space } from '../../theme';
import { IconButton } from './Button';
import { Text } from './Text';

/** About where the name under a large picture leaves the screen. */
const SCROLLED_AWAY = 160;

interface ScreenProps {
  title?: string;
  /** For content with a heading of its own, once that has scrolled away. */
  scrolledTitle?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Pads the content and lets it scroll. Leave it out around a List. */
  scroll?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A header and its content: a large title on a tab, else a title with Back. */
export function Screen({
  title,
  scrolledTitle,
  actions,
  scroll,
  footer,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isTab = tabBarHeight !== undefined;

  const [isScrolled, setScrolled] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const setToastClearance = useContext(ToastClearanceContext);
  const clearance =
    (tabBarHeight ?? insets.bottom) + (footer ? footerHeight : 0);
  useFocusEffect(
    useCallback(
      () => setToastClearance(clearance),
      [setToastClearance, clearance],
    ),
  );

  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View style={[styles.screen, safeArea]}>
      <View style={[styles.header, isTab && styles.tabHeader]}>
        {!isTab && (
          <IconButton
            icon="chevron-back"
            color="text"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.title}>
          {title !== undefined && (
            <Text
              role="heading"
              preset={isTab ? 'display' : 'heading'}
              maxFontSizeMultiplier={1.3}
              numberOfLines={3}
            >
              {title}
            </Text>
          )}
          {isScrolled && (
            <Text
              aria-hidden
              preset="strong"
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}
            >
              {scrolledTitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            scrollEventThrottle={50}
            onScroll={
              scrolledTitle === undefined
                ? undefined
                : ({ nativeEvent }) =>
                    setScrolled(nativeEvent.contentOffset.y > SCROLLED_AWAY)
            }
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <View
            style={styles.footer}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingStart: space.xs,
    paddingEnd: space.sm,
  },
  title: { flex: 1, paddingVertical: space.xs },
  tabHeader: {
    minHeight: 68,
    gap: space.sm,
    paddingStart: space.md,
    paddingEnd: space.md,
  },
  content: {
    flexGrow: 1,
    gap: space.md,
    padding: space.md,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
