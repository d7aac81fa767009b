import { useTranslation } from 'react-i18next';
import { deleteBlock } from '../../api/reviews.js';
import Button from '../../components/Button.js';
import InitialAvatar from '../../components/InitialAvatar.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useWrite } from '../../hooks/useWrite.js';

export default function BlockedMemberCard({ block }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const write = useWrite(deleteBlock, { successMessage: t('block.lifted'), showsErrorToast: true });
  return (
    <ListCard>
      <ListRow
        leading={<InitialAvatar name={block.displayName} />}
        title={block.displayName}
        subtitle={formatTimestamp(block.createdAt)}
        trailing={
          <Button
            variant="text"
            label={t('block.lift')}
            isLoading={write.isPending}
            onPress={() => write.submit(block.id)}
          />
        }
      />
    </ListCard>
  );
}
