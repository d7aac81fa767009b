import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import ListCard from '../../../components/ListCard.js';
import ListRow from '../../../components/ListRow.js';
import Sheet from '../../../components/Sheet.js';

/** Shows the `rows` that someone else saved, and lets the user choose which values to go on with. */
export default function ConflictSheet({ rows, onTakeLatest, onKeepOwn, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('owner.conflict.title')} isVisible onClose={onClose}>
      <AppText color="textSecondary">{t('owner.conflict.message')}</AppText>
      <ListCard>
        {rows.map((row, index) => (
          <ListRow key={index} {...row} />
        ))}
      </ListCard>
      <Button label={t('owner.conflict.takeLatest')} onPress={onTakeLatest} />
      <Button variant="secondary" label={t('owner.conflict.keepOwn')} onPress={onKeepOwn} />
    </Sheet>
  );
}
