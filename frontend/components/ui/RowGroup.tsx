import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import GroupedItem from './GroupedItem';

type Props = { children: ReactNode };

/** A card with a divider between its direct children, usually `ListRow` or `DetailRow`. */
export default function RowGroup({ children }: Props): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedItem>
      ))}
    </View>
  );
}
