import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconBadge,
  Notice,
  Screen,
  Stack,
  Text,
} from '../../../components/ui';
import { PRIVACY_URL, TERMS_URL } from '../../../config/release';
import { isProblem } from '../../../domain/problem';
import { useCloudGate } from '../../../hooks/useAccount';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBook, useCore, useOnline } from '../../../hooks/useCore';
import { useAsk, useAttempt, useToast } from '../../../hooks/useFeedback';
import { useFormats } from '../../../hooks/useLocale';
import { describeError } from '../../../i18n/translator';
import { useRoutes, type ScreenProps } from '../../../navigation/routes';
import { GUTTER } from '../../../theme';
import { isCloudEmpty } from '../../../usecases/cloud/calls';
import {
  manageSubscription,
  readPrice,
  restorePurchases,
  subscribe,
  type SubscribeOutcome,
} from '../../../usecases/cloud/subscription';
import { CloudPicture } from './CloudPicture';
import { Hero } from './Hero';
import { LinkRow } from './LinkRow';
import { PlanCard } from './PlanCard';
import { useEmptyCloud } from './useEmptyCloud';
import { usePlan } from './usePlan';

const BENEFITS = [
  ['phone-portrait-outline', 'restore'],
  ['cloud-upload-outline', 'upload'],
  ['infinite-outline', 'history'],
] as const;

const LEGAL_PAGES = [
  ['terms', TERMS_URL],
  ['privacy', PRIVACY_URL],
] as const;

function Benefits() {
  const { t } = useTranslation();
  return BENEFITS.map(([icon, benefit]) => (
    <Stack key={benefit} row gap={GUTTER}>
      <IconBadge name={icon} />
      <Stack fill gap={0}>
        <Text preset="item">{t(`paywall.benefits.${benefit}Title`)}</Text>
        <Text preset="detail" color="muted">
          {t(`paywall.benefits.${benefit}Text`)}
        </Text>
      </Stack>
    </Stack>
  ));
}

function Outcome({ data, error }: { data?: SubscribeOutcome; error: unknown }) {
  const { t } = useTranslation();
  const failed = Boolean(error) && !isProblem(error, 'cancelled');
  const message = failed
    ? describeError(t, error)
    : data !== undefined && data !== 'active' && t(`paywall.outcomes.${data}`);
  useAnnouncement(message);
  const tone = failed || data === 'refused' ? 'danger' : 'info';
  return message ? <Notice tone={tone} message={message} /> : null;
}

/** Also when a pending purchase comes through while the Paywall is open. */
function useLeaveOnceActive(active: boolean, offersUpload: boolean) {
  const { t } = useTranslation();
  const { haptics } = useCore().services;
  const routes = useRoutes();
  const toast = useToast();
  const isFocused = useIsFocused();
  const wasActive = useRef(active);
  useEffect(() => {
    if (!isFocused) return;
    if (active && !wasActive.current) {
      haptics.play('success');
      toast({ message: t('paywall.active') });
      if (offersUpload) routes.replace('FirstUpload');
      else routes.goBack();
    }
    wasActive.current = active;
  }, [active, haptics, isFocused, offersUpload, routes, t, toast]);
}

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const core = useCore();
  const { device, links } = core.services;
  const ask = useAsk();
  const attempt = useAttempt();
  const gate = useCloudGate();
  const { active } = usePlan();
  const cloud = useEmptyCloud();
  const warns = cloud.isEmpty && !active;
  const hasContacts = useBook(book => book.contacts.length > 0);
  const price = useQuery({
    queryKey: ['price', useOnline()],
    queryFn: () => readPrice(core),
    select: useFormats().inline,
    retry: false,
  });
  const noBackups = {
    tone: 'warning',
    title: t('paywall.noBackups'),
    message: t('paywall.noBackupsHint'),
  } as const;

  /** Whoever tapped before the warning could show, such as while signed out, is asked. */
  const mayCharge = async () =>
    warns ||
    !(await isCloudEmpty(core)) ||
    ask({
      ...noBackups,
      icon: 'cloud-offline-outline',
      confirm: t('paywall.subscribeAnyway'),
    });

  const orders = {
    subscribe: () => subscribe(core, mayCharge),
    restore: () => restorePurchases(core),
  };
  const order = useMutation({
    mutationFn: (way: keyof typeof orders) => gate(orders[way]),
  });
  const orderButton = (way: keyof typeof orders) => ({
    busy: order.isPending && order.variables === way,
    onPress: () => order.isPending || order.mutate(way),
  });
  const manage = {
    label: t('paywall.manage'),
    onPress: () => attempt(() => manageSubscription(core)),
  };
  useLeaveOnceActive(active, hasContacts && route.params?.browsing === true);

  return (
    <Screen
      scroll
      footer={
        <>
          <Outcome data={order.data} error={order.error} />
          {active ? (
            <Button variant="soft" {...manage} />
          ) : (
            <Button
              label={
                price.isSuccess
                  ? t('paywall.subscribeFor', { price: price.data })
                  : t('paywall.subscribe')
              }
              disabled={!price.isSuccess || cloud.isLoading}
              {...orderButton('subscribe')}
            />
          )}
        </>
      }
    >
      {warns && (
        <Notice
          {...noBackups}
          actions={[
            {
              label: t('account.useAnother'),
              onPress: () => navigation.navigate('SignIn'),
            },
          ]}
        />
      )}
      <Hero
        picture={!warns && <CloudPicture />}
        title={t('paywall.title')}
        message={t('account.pitch')}
      />
      {price.isError && !active ? (
        <Notice
          tone="warning"
          message={describeError(t, price.error)}
          actions={[{ label: t('common.retry'), onPress: price.refetch }]}
        />
      ) : (
        <PlanCard price={price.data} />
      )}
      <Benefits />
      {!active && (
        <LinkRow
          links={[
            { label: t('paywall.restore'), ...orderButton('restore') },
            manage,
          ]}
        />
      )}
      <Stack>
        <Text preset="caption" color="muted" align="center">
          {t(`paywall.renewalTerms.${device.platform}`)}
        </Text>
        <Text preset="caption" color="muted" align="center">
          {t('paywall.free')}
        </Text>
        <LinkRow
          links={LEGAL_PAGES.map(([page, url]) => ({
            role: 'link',
            label: t(`paywall.${page}`),
            onPress: () => attempt(() => links.open(url)),
          }))}
        />
      </Stack>
    </Screen>
  );
}
