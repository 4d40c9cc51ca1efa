import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import {
  ToastClearanceContext,
  ToastContext,
  type Toast,
} from '../context/feedback';
import { GUTTER, makeStyles, radius, space, TOUCH } from '../theme';
import { Icon, Text, Touchable } from './ui';

const BRIEF_MS = 3500;
const LONG_MS = 8000;

/** Shows and announces one short result at a time. */
export function ToastHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [toast, setToast] = useState<Toast>();
  const [clearance, setClearance] = useState(0);

  useEffect(() => {
    if (!toast) return undefined;
    // The keyboard would cover the toast, and a failure must be seen.
    if (toast.failure) Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(undefined),
      toast.action || toast.failure ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <ToastClearanceContext value={setClearance}>
        {children}
      </ToastClearanceContext>
      {toast && (
        <View
          role="status"
          style={[styles.toast, { bottom: clearance + GUTTER }]}
        >
          <Icon
            name={toast.failure ? 'alert-circle' : 'checkmark-circle'}
            color={toast.failure ? 'inverse' : 'inverseAccent'}
          />
          <View style={styles.message}>
            <Text preset="detail" color="inverse">
              {toast.message}
            </Text>
          </View>
          {toast.action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                setToast(undefined);
                toast.action?.onPress();
              }}
            >
              <Text preset="label" color="inverseAccent" align="end">
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  toast: {
    pointerEvents: 'box-none',
    position: 'absolute',
    start: space.md,
    end: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  message: { pointerEvents: 'none', flex: 1, paddingVertical: 14 },
  action: {
    minWidth: TOUCH,
    maxWidth: '45%',
    minHeight: TOUCH,
    justifyContent: 'center',
  },
}));
