import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../hooks/useAccount';
import { useFormats } from '../../../hooks/useLocale';

const LOOKS = {
  active: { tone: 'accent', icon: 'checkmark-circle' },
  lapsed: { tone: 'warning', icon: 'lock-closed' },
  none: { tone: 'neutral', icon: 'cloud-outline' },
} as const;

/** The subscription as the server last reported it, in words. */
export function usePlan() {
  const { t } = useTranslation();
  const format = useFormats();
  const { active = false, expiresAt } = useAccount()?.entitlement ?? {};
  const inactive = expiresAt ? 'lapsed' : 'none';
  const status = active ? 'active' : inactive;
  return {
    active,
    badge: { ...LOOKS[status], label: t(`account.plans.${status}`) },
    hint: t(`account.planHints.${status}`, {
      date: expiresAt && format.day(expiresAt),
    }),
  };
}
