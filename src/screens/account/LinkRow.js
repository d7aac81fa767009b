import Icon from '../../components/Icon.js';
import ListRow from '../../components/ListRow.js';

/** A ListRow that leaves the app. */
export default function LinkRow(props) {
  return (
    <ListRow
      role="link"
      trailing={<Icon name="open-in-new" size={18} color="textSecondary" />}
      {...props}
    />
  );
}
