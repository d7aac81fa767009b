import { useNavigation } from '@react-navigation/native';
import IconTile from '../../../components/IconTile.js';
import ListRow from '../../../components/ListRow.js';

/** One result of listAttentionItems, which opens the screen that resolves it. */
export default function AttentionRow({ placeId, item }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={item.icon} color={item.color} size={36} />}
      title={item.title}
      onPress={() => navigation.navigate(item.route, { placeId, ...item.params })}
    />
  );
}
