import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOutbox } from '../../contexts/OutboxContext';
import { useToast } from '../../contexts/ToastContext';
import { useOutboxSelector } from '../../hooks/useOutbox';
import type { CommandType } from '../../offline/outbox/commands';
import { describeDrop, filterDroppedItems } from '../../offline/outbox/droppedItems';
import type { StoredItem } from '../../offline/outbox/OutboxStore';
import { sizes, spacing } from '../../theme';
import { Icon, Notice, Touchable } from '../common';

function DroppedItem({ item }: { item: StoredItem }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const { showErrorToast } = useToast();
  const { title, subject, cause } = describeDrop(item, t);

  return (
    <Notice
      tone="error"
      title={title}
      trailing={
        <Touchable
          aria-label={t('offline.dropped.dismiss')}
          onPress={() => outbox.dismiss(item.id).catch(showErrorToast)}
          style={styles.dismiss}
        >
          <Icon name="close" tone="error" />
        </Touchable>
      }
    >
      {subject ? `${subject}\n${cause}` : cause}
    </Notice>
  );
}

/** Lists the writes of the given types that the server rejected, each until it is dismissed. */
export function DroppedItems({ types }: { types: readonly CommandType[] }) {
  const items = filterDroppedItems(
    useOutboxSelector((allItems) => allItems),
    types,
  );
  if (items.length === 0) return null;
  return (
    <View testID="dropped-items" style={styles.list}>
      {items.map((item) => (
        <DroppedItem key={item.id} item={item} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  dismiss: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.md,
    marginRight: -spacing.md,
  },
});
