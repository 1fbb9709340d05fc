import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { planSeconds } from '../../api/roads.js';
import { AppText, Card, ProgressBar } from '../../components/index.js';

const TICK_MS = 100;

// The server reports nothing until it is done, so the bar follows the usual wait
// and slows down near its end.
export function PlanProgress({ orderCount }) {
  const { t } = useTranslation();
  const [waitedMs, setWaitedMs] = useState(0);
  const label = t('deliveries.plan.working', { count: orderCount });

  useEffect(() => {
    const timer = setInterval(() => setWaitedMs(ms => ms + TICK_MS), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Card>
      <AppText variant="strong">{label}</AppText>
      <ProgressBar
        tone="active"
        label={label}
        total={1}
        value={Math.tanh(waitedMs / 1000 / planSeconds(orderCount))}
      />
    </Card>
  );
}
