import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountSheetContext } from '../../context/feedback';
import { useBackButton } from '../../hooks/useBackButton';
import { useToast } from '../../hooks/useFeedback';
import { GUTTER, makeStyles, radius, space } from '../../theme';
import { IconButton } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

const TALLEST_SHARE_OF_SCREEN = 0.88;

interface SheetProps {
  visible: boolean;
  /** The user closed it. */
  onClose(): void;
  title: string;
  subtitle?: string;
  children: ReactNode;
}

// The library's own backdrop, background and handle announce themselves in English.
function Backdrop({ style, ...props }: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.cancel')}
      accessibilityHint={t('common.close')}
      style={[style, useStyles().backdrop]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

/** A bottom sheet as tall as its content, which scrolls when it must. */
export function Sheet(props: SheetProps) {
  const { visible, onClose } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);
  const hideToast = useToast();
  const countSheet = useContext(CountSheetContext);
  const isUp = useRef(false);
  useBackButton(visible, onClose);

  // While it slides away it keeps showing what it showed.
  const [shown, setShown] = useState(props);
  if (visible && shown !== props) setShown(props);

  useEffect(() => {
    if (!visible) return undefined;
    const sheet = modal.current;
    Keyboard.dismiss();
    hideToast();
    countSheet(1);
    isUp.current = true;
    sheet?.present();
    return () => {
      countSheet(-1);
      if (!isUp.current) return;
      isUp.current = false;
      sheet?.dismiss();
    };
  }, [countSheet, hideToast, visible]);

  // Most sheets are never opened, and each is costly to set up.
  if (!shown.visible) return null;
  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={() => {
        if (!isUp.current) return;
        isUp.current = false;
        onClose();
      }}
      stackBehavior="push"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      maxDynamicContentSize={height * TALLEST_SHARE_OF_SCREEN}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={shown.title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + space.md }]}
        >
          <Stack row>
            <Stack fill gap={0}>
              <Text role="heading" preset="heading">
                {shown.title}
              </Text>
              {shown.subtitle !== undefined && (
                <Text preset="detail" color="muted">
                  {shown.subtitle}
                </Text>
              )}
            </Stack>
            <IconButton
              icon="close"
              variant="secondary"
              label={t('common.close')}
              onPress={() => onClose()}
              style={styles.close}
            />
          </Stack>
          {shown.children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    pointerEvents: 'none',
    backgroundColor: colors.background,
    borderTopLeftRadius: space.lg,
    borderTopRightRadius: space.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: space.xs,
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  close: { alignSelf: 'flex-start' },
  content: { gap: GUTTER, paddingHorizontal: space.md },
}));
