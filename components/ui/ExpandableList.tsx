import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

interface ExpandableListProps<Item> {
  items: Item[];
  collapsedItemCount: number;
  /** Must set the element's key. */
  renderItem: (item: Item) => ReactElement;
  expandLabel?: string;
}

/** The first items of a list inside a card, with a button that shows the rest. */
export function ExpandableList<Item>(props: ExpandableListProps<Item>): ReactElement {
  const { items, collapsedItemCount, renderItem, expandLabel } = props;
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, collapsedItemCount);

  return (
    <>
      {visibleItems.map(renderItem)}
      {visibleItems.length < items.length && (
        <Button
          variant="text"
          icon="chevron-down"
          label={expandLabel ?? t('common.showAll', { total: items.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
