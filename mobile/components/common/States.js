import { useTranslation } from '../../localization/useTranslation';
import { makeStyles } from '../../styles';
import { Button, IconTile, SkeletonCards, Stack, Text } from '../ui';

/** Says why there is nothing here. `action` is the props of a Button that leads on. */
export function EmptyState({ icon = 'inbox', tone, title, message, action, children }) {
  const styles = useStyles();
  return (
    <Stack gap="md" align="center" style={styles.state}>
      <IconTile name={icon} tone={tone} size={72} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="quiet" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Stack>
  );
}

export function ErrorState({ error, onRetry, busy }) {
  const { t } = useTranslation();
  const offline = error?.code === 'offline';
  return (
    <EmptyState
      icon={offline ? 'wifi-off' : 'alert-triangle'}
      tone="warning"
      title={offline ? t('common.offline') : t('common.loadFailed')}
      message={offline ? t('common.offlineHint') : error?.message}
      action={
        onRetry && {
          title: t('common.retry'),
          icon: 'refresh-cw',
          variant: 'secondary',
          busy,
          onPress: onRetry,
        }
      }
    />
  );
}

/**
 * Shows an RTK Query result: a skeleton, an error with retry, `empty` for a list with no items, or
 * `children(data)`. What was loaded stays on screen when a refresh fails, unless it is gone (404).
 */
export function QueryState({ query, skeleton = <SkeletonCards />, empty, isEmpty = hasNoItems, children }) {
  const { data, error, isFetching, refetch } = query;
  const usable = data !== undefined && (!error || (query.currentData !== undefined && error.status !== 404));
  if (!usable) return error ? <ErrorState error={error} busy={isFetching} onRetry={refetch} /> : skeleton;
  return empty && isEmpty(data) ? empty : children(data);
}

const hasNoItems = (data) => (data.items ?? data).length === 0;

const useStyles = makeStyles(({ space }) => ({
  state: { paddingVertical: space.xxl, paddingHorizontal: space.md },
  words: { maxWidth: 320 },
}));
