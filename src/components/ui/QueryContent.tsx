import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toOperationError } from '@/domain/failures/operationError';

import { Button } from './Button';
import { Card, CardContent } from './Card';
import { FailureExplanation } from './FailureExplanation';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  skeletonRowCount?: number;
  children?: (data: Data) => ReactNode;
}

/** The loading and error states of a read. A failed refresh hides the stale value. */
export function QueryContent<Data>({
  query,
  skeletonRowCount,
  children,
}: QueryContentProps<Data>): ReactElement {
  const { t } = useTranslation();
  if (query.isPending) return <Skeleton rowCount={skeletonRowCount} />;
  if (query.isSuccess) return <>{children?.(query.data)}</>;
  return (
    <Card>
      <CardContent>
        <Text variant="rowStrong" role="heading">
          {t('common.readFailed')}
        </Text>
        <FailureExplanation error={toOperationError(query.error)} />
        <Button
          variant="tonal"
          icon="refresh"
          label={t('common.retry')}
          isBusy={query.isFetching}
          onPress={() => query.refetch()}
        />
      </CardContent>
    </Card>
  );
}
