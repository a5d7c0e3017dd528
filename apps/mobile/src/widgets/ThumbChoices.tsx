import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Box, Icon, Tap, Text, Thumb } from '../ui';

interface Props<Item> {
  items: Item[];
  nameOf: (item: Item) => string;
  /** Makes them checkboxes. */
  isChosen?: (item: Item) => boolean;
  disabled?: boolean;
  onPick: (item: Item) => void;
}

/** Pictures to choose from, three to a row. */
export function ThumbChoices<Item extends { thumbUrl: string }>({
  items,
  nameOf,
  isChosen,
  disabled,
  onPick,
}: Props<Item>): ReactElement {
  return (
    <Box row wrap align="flex-start" style={{ margin: -4 }}>
      {items.map((item, index) => (
        <Tap
          key={index}
          label={`Use ${nameOf(item)}`}
          disabled={disabled}
          onPress={() => onPick(item)}
          {...(isChosen && { role: 'checkbox', 'aria-checked': isChosen(item) })}
          gap={4}
          pad={4}
          radius="control"
          style={{ width: '33.33%' }}
        >
          <Thumb url={item.thumbUrl} />
          {isChosen?.(item) && (
            <Box fill="text" radius="round" pad={4} style={{ position: 'absolute', top: 10, right: 10 }}>
              <Icon icon={Check} tone="page" size={16} />
            </Box>
          )}
          <Text variant="caption" numberOfLines={1}>
            {nameOf(item)}
          </Text>
        </Tap>
      ))}
    </Box>
  );
}
