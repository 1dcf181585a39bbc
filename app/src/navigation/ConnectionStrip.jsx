import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import OutboxBanner from '../components/molecules/OutboxBanner';
import { outboxStatus } from '../helpers/outboxStatus';
import { useOutbox } from '../hooks/useOutbox';

// With good signal a tick is sent in a moment. A strip that came and went each time would move the list under the thumb.
const APPEAR_AFTER_MS = 1500;
const SAY_ALL_SENT_MS = 4000;

export function ConnectionStrip() {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const summary = useOutbox();
  const hasTrouble = !summary.online || summary.failedCount > 0;
  const hasNews = hasTrouble || summary.pendingCount > 0;
  const [lingering, setLingering] = useState(hasTrouble);
  if (hasTrouble && !lingering) setLingering(true);

  useEffect(() => {
    if (hasNews === lingering) return undefined;
    const timer = setTimeout(() => setLingering(hasNews), hasNews ? APPEAR_AFTER_MS : SAY_ALL_SENT_MS);
    return () => clearTimeout(timer);
  }, [hasNews, lingering]);

  if (!lingering || route?.name === 'Outbox') return null;
  const onPress = navigation && (() => navigation.navigate('Outbox'));
  return <OutboxBanner {...outboxStatus(summary)} hint={t('outbox.open')} onPress={onPress} />;
}
