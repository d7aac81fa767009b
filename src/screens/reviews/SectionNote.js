import IconTile from '../../components/IconTile.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';

/** A quiet card that stands in for a section's content. */
export default function SectionNote({ icon, title, message }) {
  return (
    <ListCard>
      <ListRow leading={<IconTile icon={icon} />} title={title} subtitle={message} />
    </ListCard>
  );
}
