import { useCallback, useEffect, useState } from 'react';
import { EmptyState, ErrorState, Screen } from '../../components/common';
import { SkeletonCards } from '../../components/ui';
import { useJoin } from '../../hooks/useJoin';
import { useTranslation } from '../../localization/useTranslation';
import { isUnsettled } from '../../services/api/idempotency';

/** Where a business's link or an invite lands. It joins at once, and stays only to explain a failure. */
export default function JoinScreen({ route, navigation }) {
  const { t } = useTranslation();
  const join = useJoin();
  const { code } = route.params;
  const [error, setError] = useState(null);
  const attempt = useCallback(() => join(code).catch(setError), [code, join]);

  useEffect(() => void attempt(), [attempt]);

  return (
    <Screen title={t('auth.join.joining')}>
      {!error && <SkeletonCards count={2} />}
      {isUnsettled(error) && <ErrorState error={error} onRetry={attempt} />}
      {error && !isUnsettled(error) && (
        <EmptyState
          icon="link"
          tone="warning"
          title={t('auth.join.badLink')}
          message={error.message}
          action={{ title: t('common.continue'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
