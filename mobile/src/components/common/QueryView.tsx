import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConnectionError } from '../../api/errors';
import { COLOR, CORNER } from '../../constants/theme';
import type { QueryState } from '../../hooks/types';
import { useFormatter } from '../../hooks/useFormatter';
import { translateError } from '../../utils/errorText';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Column } from './Row';

const PLACEHOLDER_HEIGHTS = [132, 72, 72];

export function LoadingPlaceholder(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {PLACEHOLDER_HEIGHTS.map((height, index) => (
        <View key={index} style={[styles.placeholder, { height }]} />
      ))}
    </Column>
  );
}

/** Renders a query's loading and error states. After a failed reload it keeps the last result and shows its age. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data, error, dataUpdatedAt, refetch } = query;

  if (data !== undefined) {
    return (
      <>
        {Boolean(error) && (
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            text={t('common.staleResult', { age: formatter.formatAge(dataUpdatedAt, Date.now()) })}
          />
        )}
        {children(data)}
      </>
    );
  }
  if (!error) return <LoadingPlaceholder />;
  return (
    <EmptyState
      icon={error instanceof ConnectionError ? 'cloud-offline-outline' : 'warning-outline'}
      title={t('common.loadFailed')}
      text={translateError(t, error)}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: () => void refetch() }}
    />
  );
}

const styles = StyleSheet.create({ placeholder: { borderRadius: CORNER.card, backgroundColor: COLOR.card } });
