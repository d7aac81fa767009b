import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import IconTile from '../../components/IconTile.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';

export default function FileCard({ file, kind, onRestart }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="file-table-outline" color="success" />}
        title={file.name}
        subtitle={t(`mosqueTimes.kind.${kind}`)}
        trailing={
          <Button variant="text" label={t('mosqueTimes.import.change')} onPress={onRestart} />
        }
      />
    </ListCard>
  );
}
